import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';
import BackButton from './BackButton';
import FooterBar from './FooterBar';
import PullToRefresh from './PullToRefresh';
import ScreenStatusBar from './ScreenStatusBar';

/**
 * A pushed screen: title bar, scrolling content and a `footer` that stays above the keyboard.
 * With `isScrollable={false}` the children fill the screen without padding and scroll by themselves.
 */
export default function DetailLayout({
  title,
  headerAction,
  footer,
  isScrollable = true,
  scrollRef,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenStatusBar />
      <View style={[styles.titleBar, { marginTop: insets.top }]}>
        <BackButton />
        <ThemedText role="heading" variant="screenTitle" style={styles.fill}>
          {title}
        </ThemedText>
        {headerAction}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <FooterBar>{footer}</FooterBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  content: { paddingHorizontal: SPACING.page, paddingTop: SPACING.xs, gap: SPACING.md },
});
