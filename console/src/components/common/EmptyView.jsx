export default function EmptyView({ icon: Icon, title, text, action }) {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-1 px-6 py-14 text-center">
      <span className="mb-2 rounded-2xl bg-surface-variant p-3.5 text-primary">
        <Icon size={26} />
      </span>
      <p className="text-base font-bold">{title}</p>
      <p className="mb-2 text-on-surface-variant">{text}</p>
      {action}
    </div>
  );
}
