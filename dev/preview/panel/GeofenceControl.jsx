export default function GeofenceControl() {
  return null;
}
