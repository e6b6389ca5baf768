import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../config/theme';
import { replyEdited, selectReplyText } from '../../store/slices/abroadSlice';
import IconAction from '../common/IconAction';

const MAX_MESSAGE_LENGTH = 2000;

export default function ReplyComposer({ onSubmit }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const dispatch = useDispatch();
  const text = useSelector(selectReplyText);
  return (
    <View style={styles.row}>
      <TextInput
        aria-label={t('abroad.message.label')}
        placeholder={t('abroad.message.label')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={newText => dispatch(replyEdited(newText))}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.background,
            fontFamily: fonts.default.fontFamily,
          },
        ]}
      />
      <IconAction
        icon="send"
        color="onPrimary"
        label={t('abroad.message.send')}
        disabled={text.trim() === ''}
        onPress={() => onSubmit(text.trim())}
        style={{ backgroundColor: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 132,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    fontSize: TEXT_STYLES.rowTitle.fontSize,
  },
});
