import { TriangleAlert } from 'lucide-react';
import { TONE_CLASSES } from './toneClasses';

/** Renders nothing without `children`. `isBar` spans the window's width. */
export default function AlertBanner({ tone = 'error', icon: Icon = TriangleAlert, isBar, action, children }) {
  if (!children) {
    return null;
  }
  return (
    <div
      role="alert"
      className={`flex shrink-0 items-center gap-3 py-2 ${isBar ? 'px-6' : 'rounded-lg px-3'} ${TONE_CLASSES[tone]}`}
    >
      <Icon size={18} />
      <div className="min-w-0 flex-1 py-0.5 font-medium">{children}</div>
      {action}
    </div>
  );
}
