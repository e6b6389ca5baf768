import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useExternalApps from '../../hooks/useExternalApps';
import useFormatters from '../../hooks/useFormatters';
import ListRow from '../common/ListRow';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MAX_SHORT_NUMBER_LENGTH = 4;

export default function PhoneNumberRow({ title, number, isSms }) {
  const { t } = useTranslation();
  const { callNumber, sendSms } = useExternalApps();
  const { formatPhoneNumber } = useFormatters();
  const numberText = formatPhoneNumber(number);
  const isShortNumber = number.length <= MAX_SHORT_NUMBER_LENGTH;
  return (
    <ListRow
      title={title}
      subtitle={isShortNumber ? null : numberText}
      aria-label={t(isSms ? 'common.smsLabel' : 'common.callLabel', { title, number: numberText })}
      onPress={() => (isSms ? sendSms(number) : callNumber(number))}
      trailing={
        <View style={styles.trailing}>
          {isShortNumber && <ThemedText variant="section">{numberText}</ThemedText>}
          <ThemedIcon name={isSms ? 'message-text' : 'phone'} size={22} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
