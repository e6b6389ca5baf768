import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';
import usePlatform from './usePlatform';
import useSnackbar from './useSnackbar';

/** Hands over to the dialer, messages, mail or maps app. Where there is none, it shows what the user needs to go on. */
export default function useExternalApps() {
  const { t } = useTranslation();
  const { linking, share } = usePlatform();
  const { formatCoordinates, formatPhoneNumber } = useFormatters();
  const showSnackbar = useSnackbar();

  async function openPhoneUrl(scheme, number) {
    if (!(await linking.openUrl(`${scheme}:${number.replace(/[^+\d]/g, '')}`))) {
      showSnackbar(t('common.noPhoneApp', { number: formatPhoneNumber(number) }));
    }
  }

  async function writeEmail(address, subject) {
    if (!(await linking.openUrl(`mailto:${address}?subject=${encodeURIComponent(subject)}`))) {
      showSnackbar(t('common.noMailApp', { address }));
    }
  }

  async function startNavigation({ lat, lng, mode }) {
    if (!(await linking.openNavigation({ lat, lng, mode }))) {
      showSnackbar(t('common.noMapsApp', { coordinates: formatCoordinates({ lat, lng }) }));
    }
  }

  /** Shares `text` followed by the coordinates and a map link that opens on any phone. */
  function sharePosition({ lat, lng }, text = t('common.myPosition')) {
    const mapUrl = `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lng.toFixed(5)}`;
    return share.shareText(`${text}\n${formatCoordinates({ lat, lng })}\n${mapUrl}`);
  }

  return {
    callNumber: number => openPhoneUrl('tel', number),
    sendSms: number => openPhoneUrl('sms', number),
    sharePosition,
    startNavigation,
    writeEmail,
  };
}
