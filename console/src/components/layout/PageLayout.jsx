export default function PageLayout({ title, subtitle, action, children }) {
  return (
    <div className="relative min-h-0 flex-1 space-y-4 overflow-y-auto p-6" tabIndex={0}>
      <div className="flex items-center justify-between gap-4">
        <div>
          <h1 className="text-xl font-bold">{title}</h1>
          <h2 className="text-on-surface-variant">{subtitle}</h2>
        </div>
        {action}
      </div>
      {children}
    </div>
  );
}
