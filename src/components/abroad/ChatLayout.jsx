import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import DetailLayout from '../layout/DetailLayout';

/** A conversation that keeps its newest entry in view. `pinnedContent` stays above it. */
export default function ChatLayout({ pinnedContent, children, ...layoutProps }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <DetailLayout title={t('abroad.title')} isScrollable={false} {...layoutProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.pinnedArea}
        contentContainerStyle={styles.pinned}
      >
        {pinnedContent}
      </ScrollView>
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
  // With the keyboard open or large text, the pinned content would leave the conversation no room.
  pinnedArea: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  pinned: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm, gap: SPACING.sm },
  conversation: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg, gap: SPACING.sm },
});
