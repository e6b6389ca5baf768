import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import ActionButton from './ActionButton';
import ThemedText from './ThemedText';

/** `children` render in a portal, outside the navigation context of the screen. */
export default function ConfirmDialog({
  isVisible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          style={styles.scrollArea}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <ThemedText role="heading" variant="screenTitle">
            {title}
          </ThemedText>
          {Boolean(text) && <ThemedText color="onSurfaceVariant">{text}</ThemedText>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'emergency' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <ActionButton label={cancelLabel ?? t('common.cancel')} variant="tonal" onPress={onDismiss} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet, maxHeight: '90%' },
  scrollArea: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  buttons: { padding: SPACING.xl, paddingTop: SPACING.lg, gap: SPACING.md },
});
