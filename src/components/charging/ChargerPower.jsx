import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useChargerTexts from '../../hooks/useChargerTexts';
import { isFastCharger } from '../../utils/chargers';
import StatusTag from '../common/StatusTag';
import ThemedText from '../common/ThemedText';

/** The power of a charger as the key figure, with `children` under it. */
export default function ChargerPower({ charger, children }) {
  const { t } = useTranslation();
  const { powerText } = useChargerTexts(charger);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {powerText ? (
          <ThemedText variant="figure">{powerText}</ThemedText>
        ) : (
          <ThemedText variant="section" color="onSurfaceVariant">
            {t('charging.powerUnknown')}
          </ThemedText>
        )}
        {children}
      </View>
      {isFastCharger(charger) && (
        <View>
          <StatusTag icon="lightning-bolt" tone="success" label={t('charging.fast')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
