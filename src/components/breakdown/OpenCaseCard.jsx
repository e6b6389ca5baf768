import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import useAssistanceCases from '../../hooks/useAssistanceCases';
import useCaseTexts from '../../hooks/useCaseTexts';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { selectDraftSavedAtMs } from '../../store/slices/breakdownSlice';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { findDelayType } from '../../utils/breakdownStatus';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

function BreakdownCaseRow({ breakdownCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStateText, getArrivalText, getProblemText } = useCaseTexts();
  const delayType = findDelayType(breakdownCase, useNow());
  const progressText = getArrivalText(breakdownCase) ?? getProblemText(breakdownCase);
  return (
    <ListRow
      icon="tow-truck"
      tone="warning"
      title={getStateText('breakdown', breakdownCase)}
      subtitle={delayType ? t(`breakdown.delays.${delayType}`) : progressText}
      onPress={() => navigation.navigate('BreakdownStatus', { caseId: breakdownCase.id })}
    />
  );
}

/** The user's open cases and unsent request, or nothing. */
export default function OpenCaseCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getStateText } = useCaseTexts();
  const { openBreakdownCase, openAbroadCase } = useAssistanceCases();
  const isSignedIn = useSelector(selectIsSignedIn);
  const draftSavedAtMs = useSelector(selectDraftSavedAtMs);
  const hasUnsentDraft = isSignedIn && draftSavedAtMs !== null && !openBreakdownCase;
  if (!openBreakdownCase && !openAbroadCase && !hasUnsentDraft) {
    return null;
  }
  return (
    <RowGroup style={[styles.card, { borderColor: hasUnsentDraft ? colors.error : colors.assistance }]}>
      {openBreakdownCase && <BreakdownCaseRow breakdownCase={openBreakdownCase} />}
      {hasUnsentDraft && (
        <ListRow
          icon="cloud-off-outline"
          tone="error"
          title={t('breakdown.draft.cardTitle')}
          subtitle={t('breakdown.draft.cardText', { time: formatDateTime(draftSavedAtMs) })}
          onPress={() => navigation.navigate('BreakdownRequest')}
        />
      )}
      {openAbroadCase && (
        <ListRow
          icon="earth"
          tone="warning"
          title={t('breakdown.abroadTitle')}
          subtitle={getStateText('abroad', openAbroadCase)}
          onPress={() => navigation.navigate('AbroadCase', { caseId: openAbroadCase.id })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
});
