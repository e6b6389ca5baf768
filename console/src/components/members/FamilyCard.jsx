import { yupResolver } from '@hookform/resolvers/yup';
import { Pencil } from 'lucide-react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import SectionCard from '../common/SectionCard';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import { membersApi } from '../../services/membersApi';
import { familyCoverSchema } from '../../utils/formSchemas';
import FamilyMemberText from './FamilyMemberText';

function FamilyCoverDialog({ memberId, familyMember, onClose }) {
  const { t } = useTranslation();
  const [setFamilyCover] = membersApi.useSetFamilyCoverMutation();
  const form = useForm({
    resolver: yupResolver(familyCoverSchema),
    defaultValues: { coveredUntil: familyMember.coveredUntil ?? '' },
  });
  return (
    <FormDialog
      form={form}
      title={t('console.members.coverOf', { name: familyMember.firstName })}
      onSubmit={values => setFamilyCover({ ...values, memberId, familyMemberId: familyMember.id })}
      onClose={onClose}
    >
      <FormField name="coveredUntil" type="date" hint={t('console.members.coverHint')} />
    </FormDialog>
  );
}

export default function FamilyCard({ member: { id: memberId, familyMembers } }) {
  const { t } = useTranslation();
  const [editedMember, setEditedMember] = useState(null);
  return (
    <SectionCard title={t('console.members.family')}>
      {familyMembers.length === 0 && (
        <p className="text-on-surface-variant">{t('console.members.noFamily')}</p>
      )}
      {familyMembers.map(familyMember => (
        <div key={familyMember.id} className="flex items-center gap-2">
          <FamilyMemberText familyMember={familyMember} />
          <ActionButton
            icon={Pencil}
            aria-label={t('console.members.coverOf', { name: familyMember.firstName })}
            onClick={() => setEditedMember(familyMember)}
          />
        </div>
      ))}
      {editedMember && (
        <FamilyCoverDialog
          memberId={memberId}
          familyMember={editedMember}
          onClose={() => setEditedMember(null)}
        />
      )}
    </SectionCard>
  );
}
