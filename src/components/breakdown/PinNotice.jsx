import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ActionButton from '../common/ActionButton';
import NoticeBanner from '../common/NoticeBanner';

/** Explains a result of `findPinProblem` and offers the way forward. `onUseFix` is absent without a newer fix. */
export default function PinNotice({ problem, hasError, onConfirm, onUseFix }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.notice}>
      <NoticeBanner tone={hasError ? 'error' : 'warning'} text={t(`breakdown.pin.problems.${problem}`)} />
      {problem === 'abroad' ? (
        <ActionButton
          icon="earth"
          label={t('breakdown.abroadTitle')}
          onPress={() => navigation.navigate('HelpAbroad')}
        />
      ) : (
        <ActionButton icon="check" label={t('breakdown.pin.confirm')} onPress={onConfirm} />
      )}
      {onUseFix && (
        <ActionButton
          variant="tonal"
          icon="crosshairs-gps"
          label={t('breakdown.pin.useFix')}
          onPress={onUseFix}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
