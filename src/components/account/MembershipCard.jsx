import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useToday from '../../hooks/useToday';
import { formatMemberNumber, getMembershipState, isValidState } from '../../utils/membership';
import { joinDetails } from '../../utils/text';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import BrandCard from './BrandCard';
import ValidityTag from './ValidityTag';

export default function MembershipCard({
  profile: { displayName, email, memberNumber, membership },
  onPress,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const state = getMembershipState(membership, useToday());
  const isValid = isValidState(state);
  const date = membership.validUntil && formatDate(membership.validUntil);
  const details = [
    state === 'none' && email,
    state === 'expired' && date && t('account.card.lastValid', { date }),
    isValid && date && t('account.validUntil', { date }),
    isValid && membership.hasTravelCover && t('account.card.withTravelCover'),
  ];

  return (
    <BrandCard
      tag={<ValidityTag state={state} />}
      onPress={onPress}
      accessibilityHint={onPress && t('account.card.open')}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <ThemedText variant="screenTitle" color="onHeader">
            {displayName}
          </ThemedText>
          {memberNumber && (
            <ThemedText color="onHeader" style={styles.number}>
              {formatMemberNumber(memberNumber)}
            </ThemedText>
          )}
          <ThemedText variant="secondary" color="onHeaderVariant">
            {joinDetails(...details)}
          </ThemedText>
        </View>
        {onPress && <ThemedIcon name={isValid ? 'qrcode' : 'chevron-right'} size={30} color="onHeader" />}
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  number: { letterSpacing: 2 },
});
