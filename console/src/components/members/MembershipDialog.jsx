import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckboxField from '../form/CheckboxField';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import TranslatedOptions from '../form/TranslatedOptions';
import { membersApi } from '../../services/membersApi';
import { membershipSchema, pickEditedValues } from '../../utils/formSchemas';

const STATUSES = ['active', 'expired', 'none'];

export default function MembershipDialog({ member, onClose }) {
  const { t } = useTranslation();
  const [updateMembership] = membersApi.useUpdateMembershipMutation();
  const { id: memberId, memberNumber, email, membership } = member;
  const form = useForm({
    resolver: yupResolver(membershipSchema),
    defaultValues: {
      ...membership,
      validUntil: membership.validUntil ?? '',
      memberNumber: memberNumber ?? '',
      email: email ?? '',
    },
  });
  const { dirtyFields } = form.formState;

  return (
    <FormDialog
      form={form}
      title={t('console.members.membership')}
      text={t('console.members.importNote')}
      onSubmit={values => updateMembership({ memberId, ...pickEditedValues(values, dirtyFields) })}
      onClose={onClose}
    >
      {memberNumber === null && <FormField name="memberNumber" maxLength={30} />}
      <div className="flex gap-3">
        <FormField name="status" as="select">
          <TranslatedOptions values={STATUSES} keyPrefix="console.members.statuses" />
        </FormField>
        <FormField name="validUntil" type="date" />
      </div>
      <CheckboxField label={t('console.fields.hasTravelCover')} {...form.register('hasTravelCover')} />
      <FormField name="email" type="email" maxLength={254} hint={t('console.members.emailHint')} />
    </FormDialog>
  );
}
