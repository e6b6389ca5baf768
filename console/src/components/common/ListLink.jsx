import { NavLink } from 'react-router';

/** A row of a list whose item opens in the detail pane. */
export default function ListLink({ to, children }) {
  return (
    <li className="border-b border-outline-variant">
      <NavLink
        to={to}
        className="block space-y-1 border-l-4 border-transparent py-3 pr-4 pl-3 -outline-offset-2 hover:bg-background aria-[current=page]:border-accent aria-[current=page]:bg-surface-variant"
      >
        {children}
      </NavLink>
    </li>
  );
}
