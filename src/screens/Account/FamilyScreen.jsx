import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DeleteAction from '../../components/account/DeleteAction';
import EditableListLayout from '../../components/account/EditableListLayout';
import MemberServiceCard from '../../components/account/MemberServiceCard';
import ListRow from '../../components/common/ListRow';
import StatusTag from '../../components/common/StatusTag';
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
    <EditableListLayout
      title={t('account.family.title')}
      query={query}
      renderItem={renderFamilyMember}
      emptyState={{
        icon: 'account-group',
        title: t('account.family.emptyTitle'),
        text: t('account.family.emptyText'),
      }}
      addLabel={t('account.family.add')}
      onAdd={() => openForm()}
    >
      <MemberServiceCard title={t('account.family.serviceTitle')} text={t('account.family.serviceText')} />
    </EditableListLayout>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
