export default function PartnerAlertSync() {
  return null;
}
