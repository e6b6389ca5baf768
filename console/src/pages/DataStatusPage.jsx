import { RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../src/hooks/useFormatters';
import ActionButton from '../components/common/ActionButton';
import QueryContent from '../components/common/QueryContent';
import StatusTag from '../components/common/StatusTag';
import PageLayout from '../components/layout/PageLayout';
import useClock from '../hooks/useClock';
import { operationsApi } from '../services/operationsApi';

const COLUMNS = ['kind', 'count', 'lastImport', 'source', 'status'];
// These kinds are not in the main database, so their last import states their size.
const IMPORT_COUNT_BY_KIND = { osm: 'roads', gtfs: 'trips' };

function FreshnessTag({ item: { lastImport, maxAgeMinutes, isOverdue } }) {
  const { t } = useTranslation();
  if (isOverdue) {
    return <StatusTag tone="error">{t('console.data.overdue')}</StatusTag>;
  }
  if (!lastImport) {
    return <StatusTag tone="warning">{t('console.data.neverImported')}</StatusTag>;
  }
  return (
    <StatusTag tone="success">
      {t(maxAgeMinutes ? 'console.data.current' : 'console.data.imported')}
    </StatusTag>
  );
}

function DataStatusRow({ item }) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatDuration, formatNumber } = useFormatters();
  const nowMs = useClock();
  const { kind, rowCount, lastImport, maxAgeMinutes } = item;
  const count = rowCount ?? lastImport?.counts[IMPORT_COUNT_BY_KIND[kind]] ?? 0;
  return (
    <tr>
      <th scope="row" className="font-medium">
        {t(`console.data.kinds.${kind}`)}
      </th>
      <td className="text-right whitespace-nowrap">{formatNumber(count)}</td>
      <td>
        {lastImport ? formatDateTime(lastImport.finishedAt) : '–'}{' '}
        <span className="secondary-text">{lastImport && formatAge(lastImport.finishedAt, nowMs)}</span>
      </td>
      <td className="secondary-text wrap-anywhere">{lastImport?.source}</td>
      <td>
        <FreshnessTag item={item} />{' '}
        {maxAgeMinutes && (
          <span className="secondary-text">
            {t('console.data.maxAge', { duration: formatDuration(maxAgeMinutes * 60) })}
          </span>
        )}
      </td>
    </tr>
  );
}

export default function DataStatusPage() {
  const { t } = useTranslation();
  const query = operationsApi.useGetDataStatusQuery();
  return (
    <PageLayout
      title={t('console.data.title')}
      subtitle={t('console.data.subtitle')}
      action={
        <ActionButton icon={RotateCw} isDisabled={query.isFetching} onClick={query.refetch}>
          {t('common.reload')}
        </ActionButton>
      }
    >
      <div className="card">
        <QueryContent query={query}>
          {({ items }) => (
            <table className="data-table">
              <thead>
                <tr>
                  {COLUMNS.map(name => (
                    <th key={name} scope="col" className="nth-2:text-right">
                      {t(`console.data.columns.${name}`)}
                    </th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {items.map(item => (
                  <DataStatusRow key={item.kind} item={item} />
                ))}
              </tbody>
            </table>
          )}
        </QueryContent>
      </div>
    </PageLayout>
  );
}
