import { Check, CheckCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenCase } from '../../../../src/utils/assistanceCase';
import CaseDialog from '../cases/CaseDialog';
import ActionButton from '../common/ActionButton';
import { abroadInboxApi } from '../../services/abroadInboxApi';

export default function AbroadActions({ abroadCase }) {
  const { t } = useTranslation();
  const [updateCase] = abroadInboxApi.useUpdateAbroadCaseMutation();
  const [nextState, setNextState] = useState(null);
  return (
    <>
      {abroadCase.state === 'open' && (
        <ActionButton variant="primary" icon={Check} onClick={() => setNextState('handled')}>
          {t('console.abroad.steps.handled')}
        </ActionButton>
      )}
      {isOpenCase(abroadCase) && (
        <ActionButton icon={CheckCheck} onClick={() => setNextState('closed')}>
          {t('console.abroad.steps.closed')}
        </ActionButton>
      )}
      {nextState && (
        <CaseDialog
          assistanceCase={abroadCase}
          title={t(`console.abroad.steps.${nextState}`)}
          text={t(`console.abroad.stepTexts.${nextState}`)}
          submitLabel={t('console.confirm')}
          onSubmit={target => updateCase({ ...target, state: nextState })}
          onClose={() => setNextState(null)}
        />
      )}
    </>
  );
}
