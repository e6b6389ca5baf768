import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { SPACING } from '../../config/theme';
import { optionalResponsesRemoved } from '../../store/slices/responseCacheSlice';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';
import ClubCallButton from '../help/ClubCallButton';
import EmergencyNumberList from '../help/EmergencyNumberList';

export default function CrashFallback({ onRetry, onBack }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();

  // A damaged stored response would crash its screen again. Drafts and what a call for help needs are kept.
  function retryRendering() {
    dispatch(optionalResponsesRemoved());
    dispatch(baseApi.util.resetApiState());
    onRetry();
  }

  return (
    <ScrollView
      tabIndex={0}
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
      <ActionButton variant="tonal" icon="refresh" label={t('common.retry')} onPress={retryRendering} />
      {onBack && <ActionButton variant="text" label={t('common.back')} onPress={onBack} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, gap: SPACING.md },
});
