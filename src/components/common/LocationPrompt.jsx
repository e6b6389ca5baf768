import { useTranslation } from 'react-i18next';
import StateMessage from './StateMessage';

/** The way forward when `location`, a result of `useCurrentPosition`, has no position. `text` says why it helps. */
export default function LocationPrompt({ location, text, isPlain }) {
  const { t } = useTranslation();
  if (location.permission === 'granted') {
    return (
      <StateMessage
        icon="crosshairs-question"
        title={t('common.location.failedTitle')}
        text={t('common.location.failedText')}
        actionLabel={t('common.retry')}
        onAction={location.locate}
        isPlain={isPlain}
      />
    );
  }
  const isBlocked = location.permission === 'blocked';
  return (
    <StateMessage
      icon="map-marker-radius"
      title={t(isBlocked ? 'common.location.blockedTitle' : 'common.location.askTitle')}
      text={text}
      actionLabel={t(isBlocked ? 'common.openSettings' : 'common.location.allow')}
      onAction={location.requestAccess}
      isPlain={isPlain}
    />
  );
}
