import { Check, CheckCheck, Clock, MapPinCheck, Truck, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenCase } from '../../../../src/utils/assistanceCase';
import CaseDialog from '../cases/CaseDialog';
import ActionButton from '../common/ActionButton';
import { dispatchApi } from '../../services/dispatchApi';
import CancellationDialog from './CancellationDialog';
import PatrolDialog from './PatrolDialog';

const NEXT_STEPS = {
  submitted: { state: 'accepted', icon: Check },
  accepted: { state: 'dispatched', icon: Truck },
  dispatched: { state: 'arrived', icon: MapPinCheck },
  arrived: { state: 'closed', icon: CheckCheck },
};

/** Accepting takes one click. Every later step has a dialog, because a state cannot be taken back. */
export default function DispatchActions({ breakdownCase, action }) {
  const { t } = useTranslation();
  const [updateCase] = dispatchApi.useUpdateBreakdownCaseMutation();
  const [dialogName, setDialogName] = useState(null);
  const { id: caseId, state, version } = breakdownCase;
  const nextStep = NEXT_STEPS[state];
  const dialogProps = { assistanceCase: breakdownCase, onClose: () => setDialogName(null) };

  function startNextStep() {
    if (state === 'submitted') {
      action.runAction(
        updateCase({ caseId, state: 'accepted', expectedVersion: version }),
        t('console.dispatch.acceptedToast'),
      );
    } else {
      setDialogName(nextStep.state);
    }
  }

  return (
    <>
      {isOpenCase(breakdownCase) && (
        <>
          <ActionButton
            variant="primary"
            icon={nextStep.icon}
            isDisabled={action.isRunning}
            onClick={startNextStep}
          >
            {t(`console.dispatch.steps.${nextStep.state}`)}
          </ActionButton>
          {state === 'dispatched' && (
            <ActionButton icon={Clock} onClick={() => setDialogName('update')}>
              {t('console.dispatch.update')}
            </ActionButton>
          )}
          <ActionButton variant="danger" icon={X} onClick={() => setDialogName('cancelled')}>
            {t('console.dispatch.cancel')}
          </ActionButton>
        </>
      )}
      {dialogName === 'dispatched' && <PatrolDialog {...dialogProps} isFirstDispatch />}
      {dialogName === 'update' && <PatrolDialog {...dialogProps} />}
      {dialogName === 'cancelled' && <CancellationDialog {...dialogProps} />}
      {['arrived', 'closed'].includes(dialogName) && (
        <CaseDialog
          {...dialogProps}
          title={t(`console.dispatch.steps.${dialogName}`)}
          text={t(`console.dispatch.stepTexts.${dialogName}`)}
          submitLabel={t('console.confirm')}
          onSubmit={target => updateCase({ ...target, state: dialogName })}
        />
      )}
    </>
  );
}
