import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import SurfaceCard from '../../components/common/SurfaceCard';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import { RADIUS, SPACING } from '../../config/theme';

/** One phrase in large type, to hold up to someone. Params: `source`, `translation`, `language`. */
export default function PhraseScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { source, translation, language } = route.params;
  return (
    <DetailLayout title={t(`help.dictionary.languages.${language}`)}>
      <SurfaceCard style={[styles.card, { backgroundColor: colors.header }]}>
        <ThemedText
          variant="figure"
          color="onHeader"
          isCentered
          accessibilityLanguage={language}
          maxFontSizeMultiplier={1.2}
        >
          {translation}
        </ThemedText>
      </SurfaceCard>
      <ThemedText variant="section" isCentered>
        {source}
      </ThemedText>
      <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
        {t('help.dictionary.showHint')}
      </ThemedText>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 400,
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    paddingVertical: SPACING.xl,
    marginBottom: SPACING.sm,
  },
});
