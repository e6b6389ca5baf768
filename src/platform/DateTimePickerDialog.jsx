import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

const TIME_ZONE = 'Europe/Vienna';

function IosPickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const { i18n } = useTranslation();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          timeZoneName={TIME_ZONE}
          locale={i18n.language === 'de' ? 'de-AT' : 'en-GB'}
          themeVariant={theme.dark ? 'dark' : 'light'}
          onValueChange={(event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
        <Dialog.Actions>
          <Button onPress={onDismiss}>{cancelLabel}</Button>
          <Button onPress={() => onConfirm(selectedDate)}>{confirmLabel}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

/** Android has a date dialog and a time dialog; `datetime` shows one after the other. */
function AndroidPickerDialog(props) {
  const [step, setStep] = useState({ mode: props.mode === 'time' ? 'time' : 'date', value: props.value });
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  // The library opens its dialog again whenever a callback changes, which would discard the user's selection.
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);
  const handleValueChange = useCallback(
    (event, date) => {
      if (latestProps.current.mode === 'datetime' && step.mode === 'date') {
        setStep({ mode: 'time', value: date });
      } else {
        latestProps.current.onConfirm(date);
      }
    },
    [step.mode],
  );

  return (
    <NativeDateTimePicker
      key={step.mode}
      mode={step.mode}
      value={step.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      timeZoneName={TIME_ZONE}
      is24Hour
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** Mounted while it is open. `mode` is `date`, `time` or `datetime`, in Austrian time. */
export default function DateTimePickerDialog(props) {
  return Platform.OS === 'ios' ? <IosPickerDialog {...props} /> : <AndroidPickerDialog {...props} />;
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 16 },
  picker: { alignSelf: 'center' },
});
