import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BUTTON_HEIGHT, SPACING } from '../../config/theme';
import ActionButton from '../common/ActionButton';
import PullToRefresh from '../layout/PullToRefresh';

const CardGap = () => <View style={styles.gap} />;

/** A list of cards under `header`, with pull to refresh and the floating "Report a problem" button. */
export default function TrafficFeed({ items, renderCard, header, onRefresh }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const navigation = useNavigation();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <>
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderCard(item)}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        // The list would otherwise follow a row to its new index when a filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.page,
          paddingBottom: bottom + BUTTON_HEIGHT + SPACING.xl,
        }}
      />
      <ActionButton
        icon="plus"
        label={t('traffic.form.title')}
        onPress={() => navigation.navigate('TrafficReportForm')}
        style={[styles.reportButton, shadows.floating, { bottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  reportButton: { position: 'absolute', right: SPACING.page, maxWidth: '90%' },
});
