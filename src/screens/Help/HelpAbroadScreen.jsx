import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import AbroadGate from '../../components/abroad/AbroadGate';
import QuestionFlow from '../../components/abroad/QuestionFlow';
import useAssistanceCases from '../../hooks/useAssistanceCases';
import useProfile from '../../hooks/useProfile';
import { selectAbroadDraft } from '../../store/slices/abroadSlice';
import { hasActiveTravelCover } from '../../utils/abroadRequest';

export default function HelpAbroadScreen({ navigation }) {
  const profileQuery = useProfile();
  const isFocused = useIsFocused();
  const draft = useSelector(selectAbroadDraft);
  const { openAbroadCase } = useAssistanceCases();
  const caseId = draft ? undefined : openAbroadCase?.id;

  useEffect(() => {
    if (caseId && isFocused) {
      navigation.replace('AbroadCase', { caseId });
    }
  }, [caseId, isFocused, navigation]);

  if (caseId) {
    return null;
  }
  return hasActiveTravelCover(profileQuery.data) ? (
    <QuestionFlow profile={profileQuery.data} />
  ) : (
    <AbroadGate profileQuery={profileQuery} />
  );
}
