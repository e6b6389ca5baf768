import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccountQueryView from '../../components/account/AccountQueryView';
import MemberQrCode from '../../components/account/MemberQrCode';
import MemberServiceCard from '../../components/account/MemberServiceCard';
import MembershipCard from '../../components/account/MembershipCard';
import SurfaceCard from '../../components/common/SurfaceCard';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import { SPACING } from '../../config/theme';
import useProfile from '../../hooks/useProfile';
import useToday from '../../hooks/useToday';
import { formatMemberNumber, getMembershipState, isValidState } from '../../utils/membership';

export default function MembershipCardScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const today = useToday();

  function renderCard(profile) {
    const state = getMembershipState(profile.membership, today);
    return (
      <>
        <MembershipCard profile={profile} />
        {isValidState(state) && (
          <SurfaceCard style={styles.codeCard}>
            <MemberQrCode memberNumber={profile.memberNumber} />
            <ThemedText variant="headline" isCentered selectable>
              {formatMemberNumber(profile.memberNumber)}
            </ThemedText>
            <ThemedText color="onSurfaceVariant" isCentered>
              {t('account.card.showAtPartner')}
            </ThemedText>
          </SurfaceCard>
        )}
        {state !== 'active' && (
          <MemberServiceCard
            title={t(`account.card.${state}.title`)}
            text={t(`account.card.${state}.text`)}
          />
        )}
      </>
    );
  }

  return (
    <DetailLayout title={t('account.card.title')} onRefresh={profileQuery.refetch}>
      <AccountQueryView query={profileQuery}>{renderCard}</AccountQueryView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  codeCard: { gap: SPACING.sm },
});
