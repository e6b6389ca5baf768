export default function CheckboxField({ label, ...inputProps }) {
  return (
    <label className="flex min-h-9 items-center gap-2 font-medium whitespace-nowrap">
      <input type="checkbox" className="size-4 accent-primary" {...inputProps} />
      {label}
    </label>
  );
}
