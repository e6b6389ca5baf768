import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import DetailLayout from '../layout/DetailLayout';

/** A conversation that keeps its newest entry in view. `pinnedContent` stays above it. */
export default function ChatLayout({ pinnedContent, children, ...layoutProps }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <DetailLayout title={t('abroad.title')} isScrollable={false} {...layoutProps}>
      <View style={styles.pinned}>{pinnedContent}</View>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        contentContainerStyle={styles.conversation}
      >
        {children}
      </ScrollView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm, gap: SPACING.sm },
  conversation: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg, gap: SPACING.sm },
});
