import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import SectionCard from '../common/SectionCard';
import ConfirmationDialog from '../form/ConfirmationDialog';
import { membersApi } from '../../services/membersApi';

export default function ReporterRightsCard({ member: { id: memberId, isReporter, isReporterBlocked } }) {
  const { t } = useTranslation();
  const [setReporterBlock] = membersApi.useSetReporterBlockMutation();
  const [pendingChange, setPendingChange] = useState(null);
  const change = isReporterBlocked ? 'allow' : 'withdraw';
  const registration = isReporter ? 'registered' : 'unregistered';

  return (
    <SectionCard title={t('console.reporter.title')}>
      <p>{t(`console.reporter.states.${isReporterBlocked ? 'blocked' : registration}`)}</p>
      <ActionButton
        variant={isReporterBlocked ? 'secondary' : 'danger'}
        onClick={() => setPendingChange(change)}
      >
        {t(`console.reporter.${change}.label`)}
      </ActionButton>
      {pendingChange && (
        <ConfirmationDialog
          title={t(`console.reporter.${pendingChange}.label`)}
          text={t(`console.reporter.${pendingChange}.text`)}
          submitLabel={t('console.confirm')}
          isDestructive={pendingChange === 'withdraw'}
          onSubmit={() => setReporterBlock({ memberId, isReporterBlocked: pendingChange === 'withdraw' })}
          onClose={() => setPendingChange(null)}
        />
      )}
    </SectionCard>
  );
}
