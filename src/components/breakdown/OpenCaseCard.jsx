export default function OpenCaseCard() {
  return null;
}
