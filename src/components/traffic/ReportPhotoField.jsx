import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import FieldMessage from '../form/FieldMessage';

export default function ReportPhotoField({ control }) {
  const { t } = useTranslation();
  const { imagePicker, permissions } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const [pickerErrorCode, setPickerErrorCode] = useState(null);

  async function pickPhoto(source) {
    setPickerErrorCode(null);
    try {
      field.onChange(await imagePicker.pickPhoto(source));
    } catch (error) {
      setPickerErrorCode(error.code);
    }
  }

  const isDenied = pickerErrorCode === 'denied';
  return (
    <>
      <ThemedText variant="label">{t('traffic.form.photo')}</ThemedText>
      {field.value ? (
        <RowGroup>
          <ListRow
            leading={<Image source={{ uri: field.value.uri }} aria-hidden style={styles.thumbnail} />}
            title={t('traffic.form.photoAttached')}
            action={
              <IconAction
                icon="trash-can-outline"
                label={t('traffic.form.removePhoto')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <ButtonRow>
          <ActionButton
            variant="tonal"
            icon="camera-outline"
            label={t('traffic.form.camera')}
            onPress={() => pickPhoto('camera')}
          />
          <ActionButton
            variant="tonal"
            icon="image-outline"
            label={t('traffic.form.library')}
            onPress={() => pickPhoto('library')}
          />
        </ButtonRow>
      )}
      {pickerErrorCode && (
        <NoticeBanner
          text={t(isDenied ? 'traffic.form.photoDenied' : 'traffic.form.photoUnavailable')}
          actionLabel={t('common.openSettings')}
          onAction={isDenied ? () => permissions.openSettings() : undefined}
        />
      )}
      <FieldMessage error={fieldState.error} hint={t('traffic.form.photoHint')} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 63, borderRadius: RADIUS.tag },
});
