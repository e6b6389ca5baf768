import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';
import useSnackbar from '../../hooks/useSnackbar';
import { accountApi } from '../../services/accountApi';
import { getViennaDate } from '../../utils/calendarDate';
import { getErrorText } from '../../utils/errorText';
import ListRow from '../common/ListRow';

export default function DataExportRow() {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const showSnackbar = useSnackbar();
  const [exportPersonalData, { isLoading }] = accountApi.useExportPersonalDataMutation();

  async function shareExport() {
    const { data, error } = await exportPersonalData();
    if (error) {
      showSnackbar(getErrorText(t, error, 'account'));
      return;
    }
    const fileName = `wegwart-${getViennaDate(data.exportedAt)}.json`;
    await share
      .shareFile({ fileName, content: JSON.stringify(data, null, 2) })
      .catch(() => showSnackbar(t('account.export.failed')));
  }

  return (
    <ListRow
      icon="download"
      title={t('account.export.title')}
      subtitle={t('account.export.text')}
      trailing={isLoading ? <ActivityIndicator /> : undefined}
      disabled={isLoading}
      onPress={shareExport}
    />
  );
}
