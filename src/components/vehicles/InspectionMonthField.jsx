import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Divider } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import useToday from '../../hooks/useToday';
import { convertToInstant } from '../../utils/calendarDate';
import ConfirmDialog from '../common/ConfirmDialog';
import IconAction from '../common/IconAction';
import ChoiceChips from '../form/ChoiceChips';
import PickerBox from '../form/PickerBox';

const YEAR_OFFSETS = [-1, 0, 1, 2, 3, 4];
const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

function splitMonth(text) {
  const [year, month] = text.split('-');
  return { year, month };
}

/** The value is YYYY-MM, or null. The system's date pickers have no month mode. */
export default function InspectionMonthField({ control, name }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [draft, setDraft] = useState(null);
  const current = splitMonth(useToday());
  const selected = field.value && splitMonth(field.value);
  const getMonthName = month => formatMonth(convertToInstant(`${current.year}-${month}-01`));
  const years = YEAR_OFFSETS.map(offset => String(Number(current.year) + offset));

  function openDialog() {
    Keyboard.dismiss();
    setDraft(selected ?? current);
  }

  function handleConfirm() {
    field.onChange(`${draft.year}-${draft.month}`);
    setDraft(null);
  }

  return (
    <>
      <PickerBox
        label={t('account.vehicles.inspectionMonth')}
        valueText={selected && `${getMonthName(selected.month)} ${selected.year}`}
        placeholder={t('account.vehicles.chooseMonth')}
        hint={t('account.vehicles.inspectionHint')}
        error={fieldState.error}
        onPress={openDialog}
        action={
          selected && (
            <IconAction
              icon="close"
              color="onSurfaceVariant"
              label={t('account.vehicles.clearMonth')}
              onPress={() => field.onChange(null)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={draft !== null}
        title={t('account.vehicles.chooseMonth')}
        confirmLabel={t('common.done')}
        onConfirm={handleConfirm}
        onDismiss={() => setDraft(null)}
      >
        <ChoiceChips
          label={t('account.vehicles.pickerYear')}
          options={years.map(year => ({ value: year, label: year }))}
          value={draft?.year}
          onChange={year => setDraft({ ...draft, year })}
        />
        <Divider bold />
        <ChoiceChips
          label={t('account.vehicles.pickerMonth')}
          options={MONTHS.map(month => ({ value: month, label: getMonthName(month) }))}
          value={draft?.month}
          onChange={month => setDraft({ ...draft, month })}
        />
      </ConfirmDialog>
    </>
  );
}
