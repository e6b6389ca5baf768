export default function LiveCaseUpdates() {
  return null;
}
