import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useDebouncedValue from '../../../src/hooks/useDebouncedValue';
import { REPORTABLE_FUEL_TYPES } from '../../../src/utils/priceReportSchema';
import AlertBanner from '../components/common/AlertBanner';
import CheckboxField from '../components/form/CheckboxField';
import ConfirmationDialog from '../components/form/ConfirmationDialog';
import FilterSelect from '../components/form/FilterSelect';
import SearchInput from '../components/form/SearchInput';
import PageLayout from '../components/layout/PageLayout';
import PagedQueue from '../components/reports/PagedQueue';
import PriceReportTable from '../components/reports/PriceReportTable';
import useAction from '../hooks/useAction';
import useQueueFilters from '../hooks/useQueueFilters';
import { moderationApi } from '../services/moderationApi';
import { QUEUE_POLLING } from '../utils/polling';

const STATUSES = ['pending', 'published', 'deleted'];

export default function PriceReportsPage() {
  const { t } = useTranslation();
  const queue = useQueueFilters({ query: '', status: '', fuel: '', isOutlier: false });
  const { filters, setFilter, params } = queue;
  const searchText = useDebouncedValue(params.query);
  const query = moderationApi.useListPriceQueueQuery(
    { ...params, query: searchText },
    { ...QUEUE_POLLING, refetchOnMountOrArgChange: true },
  );
  const [publishReport] = moderationApi.usePublishPriceReportMutation();
  const [deleteReport] = moderationApi.useDeletePriceReportMutation();
  const [reportToDelete, setReportToDelete] = useState(null);
  const { runAction, isRunning, errorText } = useAction();

  return (
    <PageLayout title={t('console.prices.title')} subtitle={t('console.prices.subtitle')}>
      <div className="flex flex-wrap items-center gap-x-5 gap-y-2">
        <SearchInput
          label={t('console.prices.search')}
          value={filters.query}
          onChange={text => setFilter('query', text)}
        />
        <FilterSelect queue={queue} name="status" values={STATUSES} keyPrefix="console.prices.statuses" />
        <FilterSelect queue={queue} name="fuel" values={REPORTABLE_FUEL_TYPES} keyPrefix="common.fuelTypes" />
        <CheckboxField
          label={t('console.prices.outliersOnly')}
          checked={filters.isOutlier}
          onChange={event => setFilter('isOutlier', event.target.checked)}
        />
      </div>
      <AlertBanner>{errorText}</AlertBanner>
      <PagedQueue query={query} queue={queue}>
        {reports => (
          <PriceReportTable
            reports={reports}
            isDisabled={isRunning}
            onPublish={report => runAction(publishReport(report.id), t('console.actions.publish'))}
            onDelete={setReportToDelete}
          />
        )}
      </PagedQueue>
      {reportToDelete && (
        <ConfirmationDialog
          title={t('console.queue.deleteTitle')}
          text={t('console.prices.deleteText', {
            station: reportToDelete.stationName,
            name: reportToDelete.reporterName,
          })}
          submitLabel={t('common.delete')}
          isDestructive
          onSubmit={() => deleteReport(reportToDelete.id)}
          onClose={() => setReportToDelete(null)}
        />
      )}
    </PageLayout>
  );
}
