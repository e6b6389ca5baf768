import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../utils/breakdownRequest';
import RowGroup from '../common/RowGroup';
import TextField from '../form/TextField';
import FieldRow from './FieldRow';
import LocationDescriptionField from './LocationDescriptionField';

const MAX_PHONE_LENGTH = 40;

/** The callback number, road and note of a request, below the rows in `children`. */
export default function DetailFieldGroup({ control, children }) {
  const { t } = useTranslation();
  const pin = useWatch({ control, name: 'pin' });
  return (
    <RowGroup>
      {children}
      <FieldRow control={control} name="phone" icon="phone" label={t('breakdown.form.phone')} isRequired>
        {focusProps => (
          <TextField
            control={control}
            name="phone"
            label={t('breakdown.form.phone')}
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="done"
            maxLength={MAX_PHONE_LENGTH}
            {...focusProps}
          />
        )}
      </FieldRow>
      {pin && (
        <FieldRow
          control={control}
          name="locationDescription"
          icon="road-variant"
          label={t('breakdown.form.description')}
          emptyTitle={t('breakdown.form.addDescription')}
          emptyHint={t('breakdown.form.addDescriptionHint')}
        >
          {focusProps => <LocationDescriptionField control={control} {...focusProps} />}
        </FieldRow>
      )}
      <FieldRow
        control={control}
        name="note"
        icon="text"
        label={t('breakdown.form.note')}
        emptyTitle={t('breakdown.form.addNote')}
      >
        {focusProps => (
          <TextField
            control={control}
            name="note"
            label={t('breakdown.form.note')}
            hint={t('breakdown.form.noteHint', { maxLength: MAX_NOTE_LENGTH })}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            {...focusProps}
          />
        )}
      </FieldRow>
    </RowGroup>
  );
}
