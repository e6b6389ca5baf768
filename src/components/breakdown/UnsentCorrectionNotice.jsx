import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useSnackbar from '../../hooks/useSnackbar';
import { caseApi } from '../../services/caseApi';
import { selectBreakdownDraft } from '../../store/slices/breakdownSlice';
import { createRequestBody, hasUnsentCorrection } from '../../utils/breakdownRequest';
import { getErrorText } from '../../utils/errorText';
import NoticeBanner from '../common/NoticeBanner';

/** For a request that did arrive, although its response was lost, and whose draft the user edited afterwards. */
export default function UnsentCorrectionNotice({ breakdownCase }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const draft = useSelector(selectBreakdownDraft);
  const [sendRequest, { isLoading }] = caseApi.useRequestBreakdownHelpMutation();
  if (!hasUnsentCorrection(draft, breakdownCase)) {
    return null;
  }

  async function sendCorrection() {
    const { error } = await sendRequest({
      idempotencyKey: draft.idempotencyKey,
      data: createRequestBody(draft.values),
    });
    showSnackbar(error ? getErrorText(t, error, 'breakdown') : t('breakdown.correction.sent'));
  }

  return (
    <NoticeBanner
      tone="error"
      text={t('breakdown.correction.unsent')}
      actionLabel={t(isLoading ? 'breakdown.form.sending' : 'breakdown.correction.submit')}
      onAction={sendCorrection}
    />
  );
}
