import { useEffect, useState } from 'react';
import { API_BASE_URL } from '../apiBaseUrl';

const POLL_INTERVAL_MS = 2000;
const MAX_SHOWN_MESSAGE_COUNT = 3;

export default function MailControl() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const loadMessages = () =>
      fetch(`${API_BASE_URL}/dev/mail`)
        .then(response => response.json())
        .then(({ items }) => setMessages(items.slice(0, MAX_SHOWN_MESSAGE_COUNT)))
        // The dev server is restarting, and its mailbox starts empty.
        .catch(() => setMessages([]));
    const interval = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <section>
      <h2>Sent mail</h2>
      {messages.length === 0 && (
        <p>
          Codes appear here. With sample data, sign up as mitglied1@wegwart.example to claim a membership.
        </p>
      )}
      {messages.map(({ to, subject, text, sentAt }) => (
        <details key={`${sentAt} ${to}`}>
          <summary>
            <strong>{subject}</strong> to {to}
          </summary>
          <p>{text}</p>
        </details>
      ))}
    </section>
  );
}
