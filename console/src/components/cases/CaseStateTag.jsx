import { useTranslation } from 'react-i18next';
import StatusTag from '../common/StatusTag';

const STATE_TONES = {
  submitted: 'assistance',
  accepted: 'warning',
  dispatched: 'primary',
  arrived: 'success',
  open: 'warning',
  handled: 'primary',
  closed: 'neutral',
  cancelled: 'neutral',
};

export default function CaseStateTag({ state }) {
  const { t } = useTranslation();
  return <StatusTag tone={STATE_TONES[state]}>{t(`console.cases.states.${state}`)}</StatusTag>;
}
