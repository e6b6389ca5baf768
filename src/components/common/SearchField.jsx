import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BUTTON_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '../../config/theme';
import IconAction from './IconAction';
import ThemedIcon from './ThemedIcon';

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  return (
    <View
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    >
      <ThemedIcon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[styles.input, { color: colors.onSurface, fontFamily: fonts.default.fontFamily }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconAction
          icon="close-circle"
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: BUTTON_HEIGHT, fontSize: TEXT_STYLES.rowTitle.fontSize },
});
