import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../config/constants';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { MODE_ICONS, ROUTE_MODES } from '../../utils/routePlan';
import HeaderChip from './HeaderChip';

/** The mode switches and the departure time. `departAt` is undefined for "now". */
export default function PlanSettings({ modes, onToggleMode, departAt, onChangeDepartAt }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { formatDateTime } = useFormatters();
  const [pickerDate, setPickerDate] = useState(null);
  const timeText = departAt ? formatDateTime(departAt) : t('routes.planner.now');

  function confirmDate(date) {
    setPickerDate(null);
    onChangeDepartAt(new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString());
  }

  return (
    <View style={styles.row}>
      {ROUTE_MODES.map(mode => (
        <HeaderChip
          key={mode}
          role="checkbox"
          aria-label={t(`routes.modes.${mode}`)}
          aria-checked={modes.includes(mode)}
          icon={MODE_ICONS[mode]}
          isSelected={modes.includes(mode)}
          onPress={() => onToggleMode(mode)}
        />
      ))}
      <View style={styles.time}>
        <HeaderChip
          aria-label={t('routes.planner.departureTime', { time: timeText })}
          icon="clock-outline"
          text={timeText}
          isSelected={Boolean(departAt)}
          onPress={() => setPickerDate(new Date(departAt ?? Date.now()))}
        />
        {departAt && (
          <HeaderChip
            aria-label={t('routes.planner.leaveNow')}
            icon="restore"
            text={t('routes.planner.leaveNow')}
            onPress={() => onChangeDepartAt(undefined)}
          />
        )}
      </View>
      {pickerDate && (
        <DateTimePicker
          mode="datetime"
          value={pickerDate}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3, marginBottom: -SPACING.xs },
  time: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
