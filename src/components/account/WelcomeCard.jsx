import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';
import BrandCard from './BrandCard';

/** Takes the place of the membership card for a guest. */
export default function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <BrandCard>
      <View style={styles.texts}>
        <ThemedText variant="screenTitle" color="onHeader">
          {t('account.welcome.title')}
        </ThemedText>
        <ThemedText color="onHeaderVariant">{t('account.welcome.text')}</ThemedText>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
});
