import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import RequestFlow from '../../components/breakdown/RequestFlow';
import RequestGate from '../../components/breakdown/RequestGate';
import useAssistanceCases from '../../hooks/useAssistanceCases';
import useProfile from '../../hooks/useProfile';

/** Gives way to the status screen as soon as the member has an open case, however it was opened. */
export default function BreakdownRequestScreen({ navigation }) {
  const profileQuery = useProfile();
  const isFocused = useIsFocused();
  const { openBreakdownCase } = useAssistanceCases();
  const [sentCase, setSentCase] = useState(null);
  const [restartCount, setRestartCount] = useState(0);
  const caseId = (openBreakdownCase ?? sentCase)?.id;
  const [hadCaseAtStart] = useState(Boolean(caseId));

  useEffect(() => {
    if (caseId && isFocused) {
      navigation.replace('BreakdownStatus', { caseId });
    }
  }, [navigation, caseId, isFocused]);

  if (hadCaseAtStart) {
    return null;
  }
  if (profileQuery.data?.membership.status !== 'active') {
    return <RequestGate profileQuery={profileQuery} />;
  }
  return (
    <RequestFlow
      key={restartCount}
      profile={profileQuery.data}
      isFinished={Boolean(caseId)}
      onSent={setSentCase}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
