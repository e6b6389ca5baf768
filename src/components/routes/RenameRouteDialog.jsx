import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import useFormSubmit from '../../hooks/useFormSubmit';
import { savedRouteApi } from '../../services/savedRouteApi';
import ConfirmDialog from '../common/ConfirmDialog';
import NoticeBanner from '../common/NoticeBanner';
import TextField from '../form/TextField';

const MAX_NAME_LENGTH = 100;
const schema = object({ name: string().trim().required('common.errors.required') });

export default function RenameRouteDialog({ savedRoute, onClose }) {
  const { t } = useTranslation();
  const [renameRoute] = savedRouteApi.useRenameSavedRouteMutation();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: savedRoute.name } });

  async function sendName({ name }) {
    await renameRoute({ routeId: savedRoute.id, name }).unwrap();
    onClose();
  }
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, sendName, 'routes');

  return (
    <ConfirmDialog
      isVisible
      title={t('routes.saved.renameTitle')}
      confirmLabel={t('common.save')}
      isBusy={isSubmitting}
      onConfirm={submitForm}
      onDismiss={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('routes.saved.name')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {errorText && <NoticeBanner tone="error" text={errorText} />}
    </ConfirmDialog>
  );
}
