export function Fact({ label, children }) {
  return (
    <>
      <dt className="text-on-surface-variant">{label}</dt>
      <dd className="min-w-0 font-medium whitespace-pre-line">{children || '–'}</dd>
    </>
  );
}

export default function FactList({ children }) {
  return <dl className="grid grid-cols-[7.5rem_1fr] gap-x-3 gap-y-2">{children}</dl>;
}
