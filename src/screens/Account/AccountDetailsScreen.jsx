import { useTranslation } from 'react-i18next';
import AccountQueryView from '../../components/account/AccountQueryView';
import DataExportRow from '../../components/account/DataExportRow';
import ScreenLinkRow from '../../components/account/ScreenLinkRow';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import DetailLayout from '../../components/layout/DetailLayout';
import useFormatters from '../../hooks/useFormatters';
import useProfile from '../../hooks/useProfile';

export default function AccountDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormatters();
  const profileQuery = useProfile();

  function renderRows({ displayName, phone, email }) {
    const phoneText = phone ? formatPhoneNumber(phone) : '';
    const openForm = () => navigation.navigate('ProfileForm', { displayName, phone: phoneText });
    return (
      <>
        <RowGroup>
          <ListRow icon="account" title={displayName} subtitle={t('account.name')} onPress={openForm} />
          <ListRow
            icon="phone"
            title={phoneText || t('account.details.addPhone')}
            subtitle={t('account.details.phoneHint')}
            onPress={openForm}
          />
          <ListRow icon="email" title={email} subtitle={t('account.email')} />
        </RowGroup>
        <RowGroup>
          <ScreenLinkRow screenName="PasswordChange" icon="lock" title={t('account.passwordChange.title')} />
          <DataExportRow />
          <ScreenLinkRow
            screenName="AccountDeletion"
            icon="account-remove"
            tone="error"
            title={t('account.deletion.title')}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <DetailLayout title={t('account.details.title')} onRefresh={profileQuery.refetch}>
      <AccountQueryView query={profileQuery}>{renderRows}</AccountQueryView>
    </DetailLayout>
  );
}
