export default function MailControl() {
  return null;
}
