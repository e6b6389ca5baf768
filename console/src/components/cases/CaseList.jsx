import { Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../common/EmptyView';
import QueryContent from '../common/QueryContent';

const SCOPES = ['open', 'ended'];

export default function CaseList({ query, scope, onScopeChange, Row }) {
  const { t } = useTranslation();
  return (
    <>
      <div className="flex gap-1 border-b border-outline-variant px-4">
        {SCOPES.map(name => (
          <button
            key={name}
            type="button"
            aria-pressed={name === scope}
            onClick={() => onScopeChange(name)}
            className="-mb-px min-h-10 border-b-2 border-transparent px-3 font-medium text-on-surface-variant aria-pressed:border-primary aria-pressed:text-primary"
          >
            {t(`console.cases.${name}.label`)}
          </button>
        ))}
      </div>
      <div className="min-h-0 flex-1 overflow-y-auto">
        <QueryContent query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <ul>
                {items.map(item => (
                  <Row key={item.id} assistanceCase={item} />
                ))}
              </ul>
            ) : (
              <EmptyView
                icon={Inbox}
                title={t(`console.cases.${scope}.emptyTitle`)}
                text={t(`console.cases.${scope}.emptyText`)}
              />
            )
          }
        </QueryContent>
      </div>
    </>
  );
}
