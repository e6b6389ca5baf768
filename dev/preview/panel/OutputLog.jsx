const SHOWN_NOTIFICATION_COUNT = 3;

/** What the app handed to the system: notifications, calls, links and shared text. */
export default function OutputLog({ device, state }) {
  const lastUrl = state.openedUrls.at(-1);
  const lastSharedContent = state.sharedContents.at(-1);
  return (
    <section>
      <h2>Outside the app</h2>
      {state.shownNotifications.slice(-SHOWN_NOTIFICATION_COUNT).map(({ title, body, url }, index) => (
        <button key={index} onClick={() => device.notificationPresses.emit(url)}>
          {title}: {body}
        </button>
      ))}
      {state.scheduledNotifications.map(({ id, title, timestampMs }) => (
        <p key={id}>
          Scheduled for {new Date(timestampMs).toLocaleString()}: {title}
        </p>
      ))}
      <p>Last opened: {lastUrl ?? 'nothing'}</p>
      <p>Last shared: {lastSharedContent?.slice(0, 200) ?? 'nothing'}</p>
    </section>
  );
}
