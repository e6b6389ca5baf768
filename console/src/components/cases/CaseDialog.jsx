import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import { isOpenCase } from '../../../../src/utils/assistanceCase';
import { joinDetails } from '../../../../src/utils/text';
import ActionButton from '../common/ActionButton';
import AlertBanner from '../common/AlertBanner';
import FormDialog from '../form/FormDialog';

/**
 * A FormDialog whose `onSubmit({ caseId, expectedVersion }, values)` names the version that the dispatcher has seen.
 * The server refuses it after any other change, until the dispatcher has acknowledged that change.
 */
export default function CaseDialog({ assistanceCase, form, onSubmit, children, ...dialogProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const emptyForm = useForm();
  const { id: caseId, version, state, etaAt, address, locationDescription, messages } = assistanceCase;
  const [expectedVersion, setExpectedVersion] = useState(version);
  const summaryParts = [
    t(`console.cases.states.${state}`),
    etaAt && t('console.dispatch.eta', { time: formatDateTime(etaAt) }),
    address,
    locationDescription,
    messages?.at(-1)?.text,
  ];
  const acknowledgeButton = (
    <ActionButton onClick={() => setExpectedVersion(version)}>{t('console.cases.acknowledge')}</ActionButton>
  );

  return (
    <FormDialog
      form={form ?? emptyForm}
      onSubmit={values => onSubmit({ caseId, expectedVersion }, values)}
      {...dialogProps}
    >
      {children}
      {version !== expectedVersion && (
        <AlertBanner tone="warning" action={isOpenCase(assistanceCase) && acknowledgeButton}>
          <p>{t('console.cases.changedMeanwhile')}</p>
          <p className="line-clamp-4 font-normal">{joinDetails(...summaryParts)}</p>
        </AlertBanner>
      )}
    </FormDialog>
  );
}
