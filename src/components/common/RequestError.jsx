import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../utils/errorText';
import MembershipPrompt from './MembershipPrompt';
import SignInPrompt from './SignInPrompt';
import StateMessage from './StateMessage';

const ICONS = { offline: 'cloud-off-outline', timeout: 'timer-sand', not_found: 'magnify-close' };

/** The state of a screen whose data failed to load. `error` is an ApiError. */
export default function RequestError({ error, onRetry, area, isPlain }) {
  const { t } = useTranslation();
  if (error.status === 401) {
    return <SignInPrompt text={t('common.errors.unauthorized')} />;
  }
  if (error.code === 'membership_required') {
    return <MembershipPrompt reason="expired" />;
  }
  if (error.code === 'travel_cover_required') {
    return <MembershipPrompt reason="travelCover" />;
  }
  return (
    <StateMessage
      icon={ICONS[error.code] ?? 'alert-circle-outline'}
      title={t([`common.errorTitles.${error.code}`, 'common.errorTitles.unknown'])}
      text={error.code === 'offline' ? t('common.availableOffline') : getErrorText(t, error, area)}
      actionLabel={t('common.retry')}
      onAction={error.status === 404 ? undefined : onRetry}
      isPlain={isPlain}
    />
  );
}
