import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import ListRow from '../common/ListRow';

const LOCATE_LABEL_KEYS = {
  granted: 'breakdown.pin.locateAgain',
  denied: 'common.location.allow',
  blocked: 'common.openSettings',
};

/** Shown until there is a pin. `location` is a result of `useCurrentPosition`. */
export default function MissingPinRow({ location, onPickOnMap }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map } = usePlatform();
  const isLocating = location.isLocating || location.permission === 'unknown';
  const locateUser = location.permission === 'granted' ? location.locate : location.requestAccess;
  return (
    <View style={styles.content}>
      {isLocating ? (
        <ListRow
          icon="crosshairs-gps"
          title={t('breakdown.pin.locating')}
          subtitle={t('breakdown.pin.locatingHint')}
          action={<ActivityIndicator color={colors.primary} aria-hidden />}
        />
      ) : (
        <ListRow
          icon="crosshairs-question"
          tone="warning"
          title={t('breakdown.pin.missing')}
          subtitle={t('breakdown.pin.missingHint')}
        />
      )}
      <ButtonRow>
        {!isLocating && (
          <ActionButton
            variant="tonal"
            label={t(LOCATE_LABEL_KEYS[location.permission])}
            onPress={() => locateUser()}
          />
        )}
        {map.isAvailable && (
          <ActionButton variant="tonal" label={t('breakdown.pin.pickOnMap')} onPress={onPickOnMap} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
});
