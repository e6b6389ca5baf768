const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary',
  secondary: 'border border-outline-variant bg-surface text-primary hover:bg-surface-variant',
  danger: 'border border-outline-variant bg-surface text-error hover:bg-error-container',
  destructive: 'bg-error text-surface',
};

/** While `isDisabled` it ignores clicks but keeps the keyboard focus, which `disabled` would drop. */
export default function ActionButton({
  variant = 'secondary',
  icon: Icon,
  isDisabled,
  onClick,
  children,
  ...props
}) {
  return (
    <button
      type="button"
      aria-disabled={isDisabled || undefined}
      onClick={isDisabled ? event => event.preventDefault() : onClick}
      className={`inline-flex min-h-9 shrink-0 items-center justify-center gap-2 rounded-lg font-medium whitespace-nowrap hover:opacity-90 active:opacity-75 disabled:opacity-50 aria-disabled:opacity-50 ${children ? 'px-3' : 'w-9'} ${VARIANT_CLASSES[variant]}`}
      title={props['aria-label']}
      {...props}
    >
      {Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
