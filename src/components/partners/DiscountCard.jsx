import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getCategoryLabel } from '../../utils/partners';
import StatusTag from '../common/StatusTag';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

export default function DiscountCard({ branch }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.tags}>
        <StatusTag tone="success" icon="tag-heart" label={t('partners.benefit')} />
        <StatusTag label={getCategoryLabel(t, branch.category)} />
      </View>
      <ThemedText variant="headline" color="success">
        {branch.discountText}
      </ThemedText>
      <ThemedText variant="secondary" color="onSurfaceVariant">
        {t('partners.showCard')}
        {branch.partnerBranchCount > 1 &&
          ` ${t('partners.branchCount', { count: branch.partnerBranchCount })}`}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
