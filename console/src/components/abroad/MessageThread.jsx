import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';

function ThreadMessage({ message: { sender, senderName, code, text, sentAt }, memberName }) {
  const { t } = useTranslation();
  const time = useFormatters().formatDateTime(sentAt);
  if (sender === 'system') {
    return (
      <p className="secondary-text text-center">
        {t(`abroad.events.${code}`)} · {time}
      </p>
    );
  }
  const isAgent = sender === 'agent';
  return (
    <div className={`flex flex-col gap-0.5 ${isAgent ? 'items-end' : 'items-start'}`}>
      <p
        className={`max-w-[85%] rounded-xl px-3 py-2 whitespace-pre-line ${isAgent ? 'bg-primary text-on-primary' : 'bg-surface-variant'}`}
      >
        {text}
      </p>
      <p className="secondary-text">
        {isAgent ? senderName : memberName} · {time}
      </p>
    </div>
  );
}

export default function MessageThread({ messages, memberName }) {
  const { t } = useTranslation();
  const logRef = useRef(null);

  useLayoutEffect(() => {
    logRef.current.scrollTop = logRef.current.scrollHeight;
  }, [messages.length]);

  return (
    <div
      ref={logRef}
      role="log"
      aria-label={t('console.abroad.thread')}
      tabIndex={0}
      className="h-[calc(100dvh-24rem)] min-h-48 space-y-3 overflow-y-auto"
    >
      {messages.map(message => (
        <ThreadMessage key={message.id} message={message} memberName={memberName} />
      ))}
    </div>
  );
}
