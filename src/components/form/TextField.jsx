import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BUTTON_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '../../config/theme';
import IconAction from '../common/IconAction';
import ThemedText from '../common/ThemedText';
import FieldMessage from './FieldMessage';

/** A text input bound to a react-hook-form `control`. Other props go to the TextInput. */
export default function TextField({ control, name, label, hint, suffix, isPassword, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const neutralBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = fieldState.error ? colors.error : neutralBorderColor;

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View style={[styles.field, style]}>
      <ThemedText variant="label" aria-hidden>
        {label}
      </ThemedText>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface, fontFamily: fonts.default.fontFamily },
          ]}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
        />
        {suffix && (
          <ThemedText color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </ThemedText>
        )}
        {isPassword && (
          <IconAction
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="onSurfaceVariant"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.tile, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    fontSize: TEXT_STYLES.rowTitle.fontSize,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.lg },
});
