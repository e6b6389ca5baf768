import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FeedbackRow from '../../components/account/FeedbackRow';
import MembershipCard from '../../components/account/MembershipCard';
import MembershipRows from '../../components/account/MembershipRows';
import PriceReportsRow from '../../components/account/PriceReportsRow';
import ScreenLinkRow from '../../components/account/ScreenLinkRow';
import SignOutButton from '../../components/account/SignOutButton';
import WelcomeCard from '../../components/account/WelcomeCard';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ThemedText from '../../components/common/ThemedText';
import TabLayout from '../../components/layout/TabLayout';
import useProfile from '../../hooks/useProfile';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import { accountApi } from '../../services/accountApi';

const SUMMARY_TAGS = ['Product', 'Vehicle', 'FamilyMember', 'PriceReport'];

export default function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { supportEmail } = useRemoteConfig();
  const profileQuery = useProfile();
  const { isSignedIn, data: profile } = profileQuery;

  function refreshAccount() {
    dispatch(accountApi.util.invalidateTags(SUMMARY_TAGS));
    return profileQuery.refetch();
  }

  return (
    <TabLayout onRefresh={refreshAccount}>
      <ThemedText role="heading" variant="tabTitle">
        {t('common.tabs.Me')}
      </ThemedText>
      {isSignedIn ? (
        <>
          <QueryView query={profileQuery} area="account">
            {() => <MembershipCard profile={profile} onPress={() => navigation.navigate('MembershipCard')} />}
          </QueryView>
          <MembershipRows />
        </>
      ) : (
        <>
          <WelcomeCard />
          <ButtonRow>
            <ActionButton
              variant="tonal"
              label={t('account.signUp.title')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <ActionButton label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
          </ButtonRow>
        </>
      )}
      <RowGroup>
        {profile?.isReporter ? (
          <PriceReportsRow />
        ) : (
          <ScreenLinkRow
            screenName="ReporterRegistration"
            icon="gas-station"
            title={t('account.links.becomeReporter')}
          />
        )}
        {isSignedIn && (
          <ScreenLinkRow
            screenName="Newsletters"
            icon="email-newsletter"
            title={t('account.newsletters.title')}
          />
        )}
        <ScreenLinkRow screenName="Settings" icon="cog" title={t('account.settings.title')} />
      </RowGroup>
      <RowGroup>
        <ScreenLinkRow screenName="Favourites" icon="star" title={t('account.favourites.title')} />
        <ScreenLinkRow screenName="PartnerAlerts" icon="bell-ring" title={t('account.links.partnerAlerts')} />
        {isSignedIn && (
          <ScreenLinkRow
            screenName="TrafficReports"
            icon="traffic-cone"
            title={t('account.links.trafficReports')}
          />
        )}
        {isSignedIn && (
          <ScreenLinkRow screenName="PastCases" icon="tow-truck" title={t('account.links.pastCases')} />
        )}
      </RowGroup>
      <RowGroup>
        {isSignedIn && (
          <ScreenLinkRow
            screenName="AccountDetails"
            icon="account"
            title={t('account.details.title')}
            subtitle={profile?.email}
          />
        )}
        {supportEmail && <FeedbackRow supportEmail={supportEmail} />}
        <ScreenLinkRow screenName="About" icon="information" title={t('account.about.title')} />
      </RowGroup>
      {isSignedIn && <SignOutButton />}
    </TabLayout>
  );
}
