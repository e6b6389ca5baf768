import { useLocation, useOutlet } from 'react-router';

/** A list beside the child route. `emptyDetail` shows while nothing is selected. */
export default function SplitLayout({ title, action, emptyDetail, children }) {
  const outlet = useOutlet();
  const { pathname } = useLocation();
  return (
    <div className="flex min-h-0 flex-1">
      <div className="flex w-80 shrink-0 flex-col border-r border-outline-variant bg-surface xl:w-88">
        <div className="flex h-16 shrink-0 items-center justify-between gap-2 px-4">
          <h1 className="text-xl font-bold">{title}</h1>
          {action}
        </div>
        {children}
      </div>
      {/* The key drops one item's dialogs, errors and scroll position when the next opens. */}
      <div key={pathname} className="@container flex min-w-0 flex-1 flex-col overflow-y-auto">
        {outlet ?? emptyDetail}
      </div>
    </div>
  );
}
