import { SendHorizontal } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../../../../src/utils/errorText';
import ActionButton from '../common/ActionButton';
import AlertBanner from '../common/AlertBanner';
import { abroadInboxApi } from '../../services/abroadInboxApi';
import { replyDraftChanged, replySent, selectReplyDraft } from '../../store/workspaceSlice';

/** The draft is in the store, so it is still there after a look at another case. */
export default function ReplyForm({ caseId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => selectReplyDraft(state, caseId));
  const [sendMessage, { isLoading, error }] = abroadInboxApi.useSendAgentMessageMutation();
  const canSend = Boolean(draft?.text.trim()) && !isLoading;

  async function sendDraft() {
    const result = await sendMessage(draft);
    if (!result.error) {
      dispatch(replySent({ caseId }));
    }
  }

  function handleKeyDown({ key, ctrlKey, metaKey }) {
    if (key === 'Enter' && (ctrlKey || metaKey) && canSend) {
      sendDraft();
    }
  }

  return (
    <div className="space-y-2 border-t border-outline-variant pt-3">
      <label className="block font-medium">
        {t('console.abroad.reply')}
        <textarea
          rows={3}
          maxLength={2000}
          readOnly={isLoading}
          value={draft?.text ?? ''}
          onChange={event => dispatch(replyDraftChanged({ caseId, text: event.target.value }))}
          onKeyDown={handleKeyDown}
          className="form-control mt-1 block font-normal"
        />
      </label>
      <AlertBanner>{error && getErrorText(t, error, 'console')}</AlertBanner>
      <div className="flex items-center justify-between gap-2">
        <p className="secondary-text">{t('console.abroad.sendHint')}</p>
        <ActionButton variant="primary" icon={SendHorizontal} isDisabled={!canSend} onClick={sendDraft}>
          {t('console.abroad.send')}
        </ActionButton>
      </div>
    </div>
  );
}
