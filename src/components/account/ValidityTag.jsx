import { useTranslation } from 'react-i18next';
import StatusTag from '../common/StatusTag';

const STATE_TONES = {
  active: 'success',
  expiringSoon: 'warning',
  expired: 'error',
  upcoming: 'primary',
  none: 'neutral',
};

export default function ValidityTag({ state, style }) {
  const { t } = useTranslation();
  return <StatusTag tone={STATE_TONES[state]} label={t(`account.validity.${state}`)} style={style} />;
}
