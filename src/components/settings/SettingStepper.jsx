import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';

/** `range` is `{ minimum, maximum, step }`. */
export default function SettingStepper({
  title,
  subtitle,
  valueText,
  value,
  range: { minimum, maximum, step },
  onChange,
}) {
  const { t } = useTranslation();
  const stepper = (
    <View style={styles.stepper}>
      <IconAction
        icon="minus-circle-outline"
        label={t('account.settings.decrease', { title })}
        disabled={value <= minimum}
        onPress={() => onChange(value - step)}
      />
      <ThemedText variant="rowTitle" isBold isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </ThemedText>
      <IconAction
        icon="plus-circle-outline"
        label={t('account.settings.increase', { title })}
        disabled={value >= maximum}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44 },
});
