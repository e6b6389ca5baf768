import { useEffect, useRef } from 'react';

/** Takes the focus when it opens, so that Tab leads from a list row straight to `actions`. */
export default function DetailPane({ title, tags, subtitle, actions, banners, sideColumn, children }) {
  const headingRef = useRef(null);

  useEffect(() => headingRef.current.focus(), []);

  return (
    <article className="space-y-4 p-6 pt-4">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div className="min-w-0">
          <div className="flex flex-wrap items-center gap-2">
            <h2 ref={headingRef} tabIndex={-1} className="min-w-0 text-xl font-bold outline-none">
              {title}
            </h2>
            {tags}
          </div>
          <p className="text-on-surface-variant">{subtitle}</p>
        </div>
        <div className="flex flex-wrap gap-2">{actions}</div>
      </div>
      {banners}
      <div className="grid items-start gap-4 @3xl:grid-cols-[5fr_4fr]">
        <div className="min-w-0 space-y-4">{children}</div>
        <div className="min-w-0 space-y-4">{sideColumn}</div>
      </div>
    </article>
  );
}
