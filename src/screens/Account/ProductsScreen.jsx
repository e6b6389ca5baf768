import { useTranslation } from 'react-i18next';
import AccountQueryView from '../../components/account/AccountQueryView';
import MemberServiceCard from '../../components/account/MemberServiceCard';
import ProductCard from '../../components/account/ProductCard';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import useAccountQuery from '../../hooks/useAccountQuery';
import { accountApi } from '../../services/accountApi';

export default function ProductsScreen() {
  const { t } = useTranslation();
  const query = useAccountQuery(accountApi.endpoints.listProducts);
  return (
    <DetailLayout title={t('account.products.title')} onRefresh={query.refetch}>
      <AccountQueryView query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <StateMessage
                icon="shield-outline"
                title={t('account.products.emptyTitle')}
                text={t('account.products.emptyText')}
              />
            )}
            {items.map(product => (
              <ProductCard key={product.id} product={product} />
            ))}
            <MemberServiceCard
              title={t(items.length > 0 ? 'account.products.change' : 'account.products.advice')}
              text={t('account.products.serviceText')}
            />
          </>
        )}
      </AccountQueryView>
    </DetailLayout>
  );
}
