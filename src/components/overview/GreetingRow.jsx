import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LARGE_FONT_SCALE, SPACING } from '../../config/theme';
import useNow from '../../hooks/useNow';
import useProfile from '../../hooks/useProfile';
import { getDayPeriod, getFirstName } from '../../utils/overview';
import { joinDetails } from '../../utils/text';
import IconAction from '../common/IconAction';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const SOURCE_ICONS = { current: 'map-marker', lastKnown: 'history', home: 'home', none: 'map-marker-off' };

export default function GreetingRow({ origin, localityName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  // At a large font scale, a greeting of three lines would push the help button off the first screen.
  const variant = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 'screenTitle' : 'tabTitle';
  const greeting = t(`overview.greetings.${getDayPeriod(new Date(useNow()).getHours())}`);
  const firstName = profile && getFirstName(profile.displayName);
  const source = origin?.source ?? 'none';
  const sourceText = t(`overview.sources.${source}`);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.locality}>
          <ThemedIcon name={SOURCE_ICONS[source]} size={16} color="onHeaderVariant" />
          <ThemedText variant="secondary" color="onHeaderVariant" style={styles.texts}>
            {source === 'current' ? (localityName ?? sourceText) : joinDetails(sourceText, localityName)}
          </ThemedText>
        </View>
        <ThemedText role="heading" variant={variant} color="onHeader">
          {firstName ? `${greeting}, ${firstName}` : greeting}
        </ThemedText>
      </View>
      <IconAction
        icon="cog-outline"
        label={t('account.settings.title')}
        color="onHeader"
        onPress={() => navigation.navigate('Settings')}
        style={styles.settings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: SPACING.xs },
  locality: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  settings: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
