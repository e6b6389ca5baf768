import nodemailer from 'nodemailer';

// nodemailer waits for minutes by default, but the app gives up on a request after 15 s.
const TIMEOUT_OPTIONS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** Returns `{ sendMail({ to, subject, text }) }`, or null when `smtpUrl` is not set. */
export function createMailer({ smtpUrl, mailFrom }) {
  return smtpUrl
    ? nodemailer.createTransport({ url: smtpUrl, ...TIMEOUT_OPTIONS }, { from: mailFrom })
    : null;
}
