export default function PushControl() {
  return null;
}
