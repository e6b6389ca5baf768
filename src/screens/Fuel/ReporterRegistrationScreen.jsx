import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import NoticeBanner from '../../components/common/NoticeBanner';
import RowGroup from '../../components/common/RowGroup';
import SignInPrompt from '../../components/common/SignInPrompt';
import StateMessage from '../../components/common/StateMessage';
import FindStationButton from '../../components/fuel/FindStationButton';
import DetailLayout from '../../components/layout/DetailLayout';
import usePlatform from '../../hooks/usePlatform';
import useProfile from '../../hooks/useProfile';
import { priceReportApi } from '../../services/priceReportApi';
import { getErrorText } from '../../utils/errorText';

const TERM_ICONS = {
  official: 'check-decagram',
  deletion: 'delete-outline',
  guarantee: 'scale-balance',
  privacy: 'eye-off-outline',
};

export default function ReporterRegistrationScreen() {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { data: profile, isSignedIn } = useProfile();
  const [registerReporter, registration] = priceReportApi.useRegisterReporterMutation();
  const title = t('fuel.reporter.title');

  async function handleRegister() {
    const { error } = await registerReporter();
    if (error) {
      haptics.warn();
    } else {
      haptics.confirm();
    }
  }

  if (!isSignedIn) {
    return (
      <DetailLayout title={title}>
        <SignInPrompt text={t('fuel.reporter.signIn')} />
      </DetailLayout>
    );
  }
  if (profile?.isReporterBlocked) {
    return (
      <DetailLayout title={title}>
        <StateMessage
          icon="account-cancel-outline"
          tone="warning"
          title={t('fuel.reporter.blockedTitle')}
          text={t('fuel.errors.reporter_rights_withdrawn')}
        />
      </DetailLayout>
    );
  }
  if (profile?.isReporter || registration.isSuccess) {
    return (
      <DetailLayout title={title} footer={<FindStationButton />}>
        <StateMessage
          icon="check"
          tone="success"
          title={t('fuel.reporter.registeredTitle')}
          text={t('fuel.reporter.registeredText')}
        />
      </DetailLayout>
    );
  }

  const footer = (
    <>
      {registration.error && <NoticeBanner tone="error" text={getErrorText(t, registration.error, 'fuel')} />}
      <ActionButton
        label={t('fuel.reporter.register')}
        isBusy={registration.isLoading}
        onPress={handleRegister}
      />
    </>
  );
  return (
    <DetailLayout title={title} footer={footer}>
      <StateMessage
        icon="tag-edit-outline"
        title={t('fuel.reporter.heading')}
        text={t('fuel.reporter.intro')}
        isPlain
      />
      <RowGroup>
        {Object.entries(TERM_ICONS).map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            title={t(`fuel.reporter.terms.${term}.title`)}
            subtitle={t(`fuel.reporter.terms.${term}.text`)}
          />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}
