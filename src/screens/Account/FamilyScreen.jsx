import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccountQueryView from '../../components/account/AccountQueryView';
import DeleteAction from '../../components/account/DeleteAction';
import MemberServiceCard from '../../components/account/MemberServiceCard';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import StatusTag from '../../components/common/StatusTag';
import DetailLayout from '../../components/layout/DetailLayout';
import { SPACING } from '../../config/theme';
import useAccountQuery from '../../hooks/useAccountQuery';
import useFormatters from '../../hooks/useFormatters';
import useToday from '../../hooks/useToday';
import { familyMemberApi } from '../../services/familyMemberApi';
import { isCovered } from '../../utils/membership';

export default function FamilyScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = useAccountQuery(familyMemberApi.endpoints.listFamilyMembers);
  const openForm = familyMember => navigation.navigate('FamilyMemberForm', { familyMember });
  const addLabel = t('account.family.add');

  function renderCoverTag(familyMember) {
    if (!familyMember.coveredUntil) {
      return <StatusTag tone="neutral" label={t('account.family.notCovered')} style={styles.tag} />;
    }
    const date = formatDate(familyMember.coveredUntil);
    return isCovered(familyMember, today) ? (
      <StatusTag tone="success" label={t('account.family.coveredUntil', { date })} style={styles.tag} />
    ) : (
      <StatusTag tone="warning" label={t('account.family.coverEnded', { date })} style={styles.tag} />
    );
  }

  function renderFamilyMember(familyMember) {
    const { id, firstName, birthDate } = familyMember;
    return (
      <ListRow
        key={id}
        icon="account"
        title={firstName}
        subtitle={t('account.family.born', { date: formatDate(birthDate) })}
        onPress={() => openForm(familyMember)}
        action={
          <DeleteAction
            endpoint={familyMemberApi.endpoints.deleteFamilyMember}
            itemId={id}
            name={firstName}
            text={t('account.family.removeText')}
          />
        }
      >
        {renderCoverTag(familyMember)}
      </ListRow>
    );
  }

  return (
    <DetailLayout
      title={t('account.family.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.items.length > 0 && (
          <ActionButton icon="plus" label={addLabel} onPress={() => openForm()} />
        )
      }
    >
      <AccountQueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <>
              <RowGroup>{items.map(renderFamilyMember)}</RowGroup>
              <MemberServiceCard
                title={t('account.family.serviceTitle')}
                text={t('account.family.serviceText')}
              />
            </>
          ) : (
            <StateMessage
              icon="account-group"
              title={t('account.family.emptyTitle')}
              text={t('account.family.emptyText')}
              actionLabel={addLabel}
              onAction={() => openForm()}
            />
          )
        }
      </AccountQueryView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
