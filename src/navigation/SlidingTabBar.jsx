import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import PressableArea from '../components/common/PressableArea';
import ThemedIcon from '../components/common/ThemedIcon';
import ThemedText from '../components/common/ThemedText';
import { RADIUS, SPACING } from '../config/theme';
import { TABS } from './tabs';

const INDICATOR = { width: 56, height: 32 };
const SLIDE_DURATION_MS = 200;
const MAX_LABEL_SCALE = 1.1;

export default function SlidingTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const indicatorOffset = state.index * tabWidth + (tabWidth - INDICATOR.width) / 2;
  // withTiming follows the system's reduced-motion setting by default.
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(indicatorOffset, { duration: SLIDE_DURATION_MS }) }] }),
    [indicatorOffset],
  );

  const { screenName } = TABS[state.index];
  const isDetailScreenOpen =
    (getFocusedRouteNameFromRoute(state.routes[state.index]) ?? screenName) !== screenName;
  if (isDetailScreenOpen) {
    return null;
  }

  const barStyle = {
    backgroundColor: colors.surface,
    paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.xs),
  };
  return (
    <View style={{ backgroundColor: colors.background }}>
      <View role="tablist" style={[styles.bar, shadows.bar, barStyle]}>
        <Animated.View style={[styles.indicator, { backgroundColor: colors.primary }, slideStyle]} />
        {TABS.map((tab, index) => {
          const isActive = index === state.index;
          const label = t(`common.tabs.${tab.screenName}`);
          return (
            <PressableArea
              key={tab.name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(tab.name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <ThemedIcon
                  name={isActive ? tab.activeIcon : tab.icon}
                  color={isActive ? 'onPrimary' : 'onSurfaceVariant'}
                />
              </View>
              <ThemedText
                variant="tag"
                color={isActive ? 'primary' : 'onSurfaceVariant'}
                isBold={isActive}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </ThemedText>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  indicator: { ...INDICATOR, position: 'absolute', top: SPACING.sm, left: 0, borderRadius: RADIUS.pill },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  icon: { height: INDICATOR.height, justifyContent: 'center' },
});
