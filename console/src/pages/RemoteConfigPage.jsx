import { Pencil } from 'lucide-react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from '../components/common/ActionButton';
import FactList, { Fact } from '../components/common/FactList';
import PhoneLink from '../components/common/PhoneLink';
import QueryContent from '../components/common/QueryContent';
import SectionCard from '../components/common/SectionCard';
import StaffActionList from '../components/common/StaffActionList';
import FormDialog from '../components/form/FormDialog';
import FormField from '../components/form/FormField';
import PageLayout from '../components/layout/PageLayout';
import { operationsApi } from '../services/operationsApi';
import { pickEditedValues } from '../utils/formSchemas';

const PHONE_SETTING_NAMES = ['breakdownPhone', 'abroadPhone', 'memberServicePhone'];
const SETTING_NAMES = [...PHONE_SETTING_NAMES, 'supportEmail', 'privacyUrl'];

function RemoteConfigDialog({ config, onClose }) {
  const { t } = useTranslation();
  const [updateConfig] = operationsApi.useUpdateRemoteConfigMutation();
  const form = useForm({
    defaultValues: Object.fromEntries(SETTING_NAMES.map(name => [name, config[name] ?? ''])),
  });
  const { dirtyFields } = form.formState;
  return (
    <FormDialog
      form={form}
      title={t('console.config.contacts')}
      text={t('console.config.emptyHint')}
      onSubmit={values => updateConfig(pickEditedValues(values, dirtyFields))}
      onClose={onClose}
    >
      <FormField name="breakdownPhone" type="tel" />
      <FormField name="abroadPhone" type="tel" hint={t('console.config.abroadHint')} />
      <FormField name="memberServicePhone" type="tel" />
      <FormField name="supportEmail" type="email" />
      <FormField name="privacyUrl" type="url" />
    </FormDialog>
  );
}

export default function RemoteConfigPage() {
  const { t } = useTranslation();
  const query = operationsApi.useGetStaffConfigQuery();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <PageLayout title={t('console.config.title')} subtitle={t('console.config.subtitle')}>
      <QueryContent query={query}>
        {config => (
          <div className="grid max-w-5xl grid-cols-[3fr_2fr] items-start gap-4">
            <SectionCard
              title={t('console.config.contacts')}
              action={
                <ActionButton icon={Pencil} onClick={() => setIsEditing(true)}>
                  {t('common.edit')}
                </ActionButton>
              }
            >
              <FactList>
                {SETTING_NAMES.map(name => (
                  <Fact key={name} label={t(`console.fields.${name}`)}>
                    {config[name] && PHONE_SETTING_NAMES.includes(name) ? (
                      <PhoneLink number={config[name]} />
                    ) : (
                      config[name]
                    )}
                  </Fact>
                ))}
              </FactList>
              {isEditing && <RemoteConfigDialog config={config} onClose={() => setIsEditing(false)} />}
            </SectionCard>
            <SectionCard title={t('console.history')}>
              <StaffActionList staffActions={config.staffActions} />
            </SectionCard>
          </div>
        )}
      </QueryContent>
    </PageLayout>
  );
}
