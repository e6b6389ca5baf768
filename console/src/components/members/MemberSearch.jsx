import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useDebouncedValue from '../../../../src/hooks/useDebouncedValue';
import { joinDetails } from '../../../../src/utils/text';
import EmptyView from '../common/EmptyView';
import ListLink from '../common/ListLink';
import QueryContent from '../common/QueryContent';
import SearchInput from '../form/SearchInput';
import { membersApi } from '../../services/membersApi';
import MembershipTag from './MembershipTag';

const MIN_QUERY_LENGTH = 2;

function MemberResults({ searchText, basePath }) {
  const { t } = useTranslation();
  return (
    <QueryContent query={membersApi.useSearchMembersQuery(searchText)}>
      {({ items, hasMore }) => (
        <>
          <ul>
            {items.map(({ id, displayName, memberNumber, email, membership }) => (
              <ListLink key={id} to={`${basePath}/${id}`}>
                <div className="flex items-center justify-between gap-2">
                  <span className="truncate font-bold">{displayName}</span>
                  <MembershipTag membership={membership} />
                </div>
                <p className="secondary-text truncate">{joinDetails(memberNumber, email)}</p>
              </ListLink>
            ))}
          </ul>
          {hasMore && <p className="secondary-text p-4">{t('console.members.hasMore')}</p>}
          {items.length === 0 && (
            <EmptyView
              icon={SearchX}
              title={t('console.members.noResults')}
              text={t('console.members.searchHint')}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

/** Each result links to `<basePath>/<member ID>`. */
export default function MemberSearch({ basePath, autoFocus }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <>
      <div className="flex border-b border-outline-variant px-4 pb-4">
        <SearchInput
          label={t('console.members.search')}
          value={text}
          onChange={setText}
          autoFocus={autoFocus}
        />
      </div>
      <div className="min-h-0 overflow-y-auto">
        {searchText.length >= MIN_QUERY_LENGTH ? (
          <MemberResults searchText={searchText} basePath={basePath} />
        ) : (
          <p className="p-4 text-on-surface-variant">{t('console.members.searchHint')}</p>
        )}
      </div>
    </>
  );
}
