import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme';
import { onboardingCompleted } from '../../store/slices/onboardingSlice';
import OpenCaseCard from '../breakdown/OpenCaseCard';
import ActionButton from '../common/ActionButton';
import ChicoryLogo from '../common/ChicoryLogo';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import ThemedText from '../common/ThemedText';
import TabLayout from '../layout/TabLayout';
import HelpRequestButton from './HelpRequestButton';

const REASONS = [
  { textKey: 'help', icon: 'tow-truck', tone: 'warning' },
  { textKey: 'fuel', icon: 'gas-station', tone: 'success' },
  { textKey: 'traffic', icon: 'parking', tone: 'primary' },
];

/** Says why location helps before the system asks. `location` is a result of `useCurrentPosition`. */
export default function WelcomeContent({ location }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function allowLocation() {
    location.requestAccess();
    dispatch(onboardingCompleted());
  }

  const header = (
    <>
      <View style={styles.introduction}>
        <ChicoryLogo size={52} />
        <ThemedText role="heading" variant="tabTitle" color="onHeader" style={styles.title}>
          {t('overview.welcome.title')}
        </ThemedText>
        <ThemedText color="onHeaderVariant">{t('overview.welcome.text')}</ThemedText>
      </View>
      <OpenCaseCard />
      <HelpRequestButton />
    </>
  );

  return (
    <TabLayout header={header}>
      <SectionTitle>{t('overview.welcome.reasonsTitle')}</SectionTitle>
      <RowGroup>
        {REASONS.map(({ textKey, icon, tone }) => (
          <ListRow
            key={textKey}
            icon={icon}
            tone={tone}
            title={t(`overview.welcome.${textKey}.title`)}
            subtitle={t(`overview.welcome.${textKey}.text`)}
          />
        ))}
      </RowGroup>
      <View>
        <ActionButton icon="map-marker" label={t('common.location.allow')} onPress={allowLocation} />
        <ActionButton
          variant="text"
          label={t('overview.welcome.skip')}
          onPress={() => dispatch(onboardingCompleted())}
        />
      </View>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
