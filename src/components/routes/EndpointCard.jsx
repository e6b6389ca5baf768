import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import IconAction from '../common/IconAction';
import PressableArea from '../common/PressableArea';
import SurfaceCard from '../common/SurfaceCard';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

function EndpointField({ icon, iconColor, name, value, placeholder, onPress }) {
  return (
    <PressableArea aria-label={`${name}: ${value ?? placeholder}`} onPress={onPress} style={styles.field}>
      <ThemedIcon name={icon} size={20} color={iconColor} />
      <ThemedText variant="rowTitle" color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.fill}>
        {value ?? placeholder}
      </ThemedText>
    </PressableArea>
  );
}

/** The start and destination of the planner. An end without a label is not chosen yet. */
export default function EndpointCard({ fromLabel, toLabel, onChooseFrom, onChooseTo, onClearTo, onSwap }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.fill}>
        <EndpointField
          icon="circle-slice-8"
          iconColor="accent"
          name={t('routes.planner.start')}
          value={fromLabel}
          placeholder={t('routes.planner.chooseStart')}
          onPress={onChooseFrom}
        />
        <Divider bold />
        <View style={styles.row}>
          <EndpointField
            icon="map-marker"
            iconColor="error"
            name={t('routes.planner.destination')}
            value={toLabel}
            placeholder={t('routes.planner.chooseDestination')}
            onPress={onChooseTo}
          />
          {Boolean(toLabel) && (
            <IconAction
              icon="close"
              color="onSurfaceVariant"
              label={t('routes.planner.clearDestination')}
              onPress={onClearTo}
            />
          )}
        </View>
      </View>
      <IconAction icon="swap-vertical" label={t('routes.planner.swap')} onPress={onSwap} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingRight: SPACING.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
