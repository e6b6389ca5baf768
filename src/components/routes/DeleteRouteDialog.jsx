import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useSnackbar from '../../hooks/useSnackbar';
import { savedRouteApi } from '../../services/savedRouteApi';
import { favouriteRemoved } from '../../store/slices/favouritesSlice';
import { getErrorText } from '../../utils/errorText';
import ConfirmDialog from '../common/ConfirmDialog';
import NoticeBanner from '../common/NoticeBanner';

export default function DeleteRouteDialog({ savedRoute, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [deleteRoute, { error, isLoading }] = savedRouteApi.useDeleteSavedRouteMutation();

  async function handleDelete() {
    const result = await deleteRoute(savedRoute.id);
    if (!result.error) {
      dispatch(favouriteRemoved({ targetType: 'route', targetId: savedRoute.id }));
      showSnackbar(t('routes.saved.deletedMessage'));
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('routes.saved.deleteTitle')}
      text={t('routes.saved.deleteText', { name: savedRoute.name })}
      confirmLabel={t('routes.saved.deleteConfirm')}
      isBusy={isLoading}
      onConfirm={handleDelete}
      onDismiss={onDismiss}
    >
      {error && <NoticeBanner tone="error" text={getErrorText(t, error, 'routes')} />}
    </ConfirmDialog>
  );
}
