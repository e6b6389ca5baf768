import { useDispatch } from 'react-redux';
import useBreakdownRequest from '../../hooks/useBreakdownRequest';
import { draftDiscarded } from '../../store/slices/breakdownSlice';
import DiscardGuard from '../form/DiscardGuard';
import RequestFailure from './RequestFailure';
import RequestForm from './RequestForm';

/** The form, or the failure of its last attempt. `isFinished` means that the status screen is about to replace it. */
export default function RequestFlow({ profile, isFinished, onSent, onRestart }) {
  const dispatch = useDispatch();
  const request = useBreakdownRequest({ profile, onSent });

  function discardDraft() {
    dispatch(draftDiscarded());
    onRestart();
  }

  if (request.failure) {
    return <RequestFailure request={request} memberNumber={profile.memberNumber} />;
  }
  return (
    <>
      <RequestForm request={request} onDiscardDraft={discardDraft} />
      {!request.hasDraft && !isFinished && <DiscardGuard control={request.form.control} />}
    </>
  );
}
