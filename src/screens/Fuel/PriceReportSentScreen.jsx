import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import PriceReportRow from '../../components/fuel/PriceReportRow';
import DetailLayout from '../../components/layout/DetailLayout';

/** Params: the `report` that the server accepted. */
export default function PriceReportSentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton
        variant="tonal"
        label={t('fuel.reports.title')}
        onPress={() => navigation.replace('PriceReports')}
      />
      <ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <DetailLayout title={t('fuel.station.reportPrice')} footer={footer}>
      <StateMessage
        icon="check"
        tone="success"
        title={t('fuel.form.sentTitle')}
        text={t('fuel.form.sentText')}
      />
      <RowGroup>
        <PriceReportRow report={route.params.report} />
      </RowGroup>
    </DetailLayout>
  );
}
