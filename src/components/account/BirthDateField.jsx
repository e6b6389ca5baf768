import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { convertToInstant, getViennaDate } from '../../utils/calendarDate';
import PickerBox from '../form/PickerBox';

const EARLIEST_BIRTH_DATE = convertToInstant('1900-01-01');

/** The value is YYYY-MM-DD, or null. */
export default function BirthDateField({ control, name }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [openedAt, setOpenedAt] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setOpenedAt(new Date());
  }

  function handleConfirm(instant) {
    setOpenedAt(null);
    field.onChange(getViennaDate(instant));
  }

  return (
    <>
      <PickerBox
        label={t('account.family.birthDate')}
        valueText={field.value && formatDate(field.value)}
        placeholder={t('account.family.chooseDate')}
        error={fieldState.error}
        onPress={openPicker}
      />
      {openedAt && (
        <DateTimePicker
          mode="date"
          value={field.value ? convertToInstant(field.value) : openedAt}
          minimumDate={EARLIEST_BIRTH_DATE}
          maximumDate={openedAt}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
