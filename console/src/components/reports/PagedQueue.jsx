import { ChevronLeft, ChevronRight, Inbox } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import EmptyView from '../common/EmptyView';
import QueryContent from '../common/QueryContent';

/** Calls `children(items)` for a page that has any. `queue` comes from useQueueFilters. */
export default function PagedQueue({ query, queue: { params, setPage }, children }) {
  const { t } = useTranslation();
  const { page, pageSize } = params;
  const totalCount = query.data?.totalCount ?? 0;
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));

  // Moderating the last item of the last page removes that page.
  useEffect(() => {
    if (page > pageCount) {
      setPage(pageCount);
    }
  }, [page, pageCount, setPage]);

  return (
    <div className="card">
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            children(items)
          ) : (
            <EmptyView
              icon={Inbox}
              title={t('console.queue.emptyTitle')}
              text={t('console.queue.emptyText')}
            />
          )
        }
      </QueryContent>
      {totalCount > 0 && (
        <div className="flex items-center gap-2 border-t border-outline-variant px-4 py-2">
          <p className="flex-1 text-on-surface-variant">{t('console.queue.count', { count: totalCount })}</p>
          <p className="mr-2">{t('console.queue.page', { page, pageCount })}</p>
          <ActionButton
            icon={ChevronLeft}
            aria-label={t('console.queue.previous')}
            isDisabled={page === 1}
            onClick={() => setPage(page - 1)}
          />
          <ActionButton
            icon={ChevronRight}
            aria-label={t('console.queue.next')}
            isDisabled={page >= pageCount}
            onClick={() => setPage(page + 1)}
          />
        </div>
      )}
    </div>
  );
}
