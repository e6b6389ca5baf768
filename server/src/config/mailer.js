import nodemailer from 'nodemailer';

/** Returns `{ sendMail({ to, subject, text }) }`, or null when `smtpUrl` is not set. */
export function createMailer({ smtpUrl, mailFrom }) {
  return smtpUrl ? nodemailer.createTransport(smtpUrl, { from: mailFrom }) : null;
}
