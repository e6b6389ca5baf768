import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import ActionButton from './ActionButton';
import StateMessage from './StateMessage';

const ICONS = {
  expired: 'card-account-details-outline',
  none: 'card-plus-outline',
  travelCover: 'shield-airplane-outline',
};

/** `reason` is `expired`, `none` or `travelCover`. The app sells nothing, so the way forward is a call or an e-mail. */
export default function MembershipPrompt({ reason }) {
  const { t } = useTranslation();
  const { memberServicePhone, supportEmail } = useRemoteConfig();
  const { callNumber, writeEmail } = useExternalApps();
  const textKey = `common.membershipPrompt.${reason}`;
  return (
    <StateMessage
      icon={ICONS[reason]}
      tone="warning"
      title={t(`${textKey}.title`)}
      text={t(`${textKey}.text`)}
      actionLabel={t(`${textKey}.call`)}
      actionVariant="primary"
      onAction={memberServicePhone && (() => callNumber(memberServicePhone))}
    >
      {supportEmail && (
        <ActionButton
          variant="tonal"
          label={t('common.writeEmail')}
          onPress={() => writeEmail(supportEmail, t(`${textKey}.subject`))}
        />
      )}
    </StateMessage>
  );
}
