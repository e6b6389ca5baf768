import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { SPACING } from '../../config/theme';
import { responsesCleared } from '../../store/slices/responseCacheSlice';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';
import ClubCallButton from '../help/ClubCallButton';
import EmergencyNumberList from '../help/EmergencyNumberList';

export default function CrashFallback({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();

  // A damaged stored response would crash its screen again. Drafts are kept.
  function restartApp() {
    dispatch(responsesCleared());
    dispatch(baseApi.util.resetApiState());
    onRestart();
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        isPlain
      />
      <ClubCallButton />
      <EmergencyNumberList />
      <ActionButton variant="tonal" icon="refresh" label={t('common.crash.restart')} onPress={restartApp} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, gap: SPACING.md },
});
