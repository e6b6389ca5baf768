import { useId } from 'react';

export default function SectionCard({ title, action, children }) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="card min-w-0 space-y-3 p-4">
      <div className="flex items-center justify-between gap-3">
        <h3 id={titleId} className="font-bold">
          {title}
        </h3>
        {action}
      </div>
      {children}
    </section>
  );
}
