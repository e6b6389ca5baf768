/** Stands in for the SMTP transport and keeps the messages, newest first. */
export function createMailbox() {
  const messages = [];
  return {
    messages,
    async sendMail({ to, subject, text }) {
      messages.unshift({ to, subject, text, sentAt: new Date().toISOString() });
    },
  };
}
