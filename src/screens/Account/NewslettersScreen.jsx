import { useTranslation } from 'react-i18next';
import AccountQueryView from '../../components/account/AccountQueryView';
import NewsletterRow from '../../components/account/NewsletterRow';
import RowGroup from '../../components/common/RowGroup';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import useAccountQuery from '../../hooks/useAccountQuery';
import { accountApi } from '../../services/accountApi';

export default function NewslettersScreen() {
  const { t } = useTranslation();
  const query = useAccountQuery(accountApi.endpoints.listNewsletters);
  return (
    <DetailLayout title={t('account.newsletters.title')} onRefresh={query.refetch}>
      <AccountQueryView query={query}>
        {({ items }) => (
          <>
            <ThemedText color="onSurfaceVariant">{t('account.newsletters.text')}</ThemedText>
            <RowGroup>
              {items.map(newsletter => (
                <NewsletterRow key={newsletter.id} newsletter={newsletter} />
              ))}
            </RowGroup>
          </>
        )}
      </AccountQueryView>
    </DetailLayout>
  );
}
