import { useTranslation } from 'react-i18next';
import StatusTag from '../common/StatusTag';

const STATUS_TONES = { active: 'success', expired: 'error', none: 'neutral' };

export default function MembershipTag({ membership: { status } }) {
  const { t } = useTranslation();
  return <StatusTag tone={STATUS_TONES[status]}>{t(`console.members.statuses.${status}`)}</StatusTag>;
}
