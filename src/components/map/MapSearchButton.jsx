export default function MapSearchButton() {
  return null;
}
