import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useToday from '../../hooks/useToday';
import { getValidityState } from '../../utils/membership';
import ListRow from '../common/ListRow';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';
import ValidityTag from './ValidityTag';

// The club names its product types freely; these three have an icon of their own.
const ICONS_BY_TYPE = new Map([
  ['membership', 'card-account-details'],
  ['travel', 'shield-airplane'],
  ['legal', 'scale-balance'],
]);

export default function ProductCard({ product }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const state = getValidityState(product, useToday());
  const { name, type, description, validFrom, validUntil } = product;
  const period = [
    validFrom && t('account.products.from', { date: formatDate(validFrom) }),
    validUntil
      ? t('account.products.until', { date: formatDate(validUntil) })
      : t('account.products.unlimited'),
  ];
  return (
    <SurfaceCard style={styles.card}>
      <ListRow icon={ICONS_BY_TYPE.get(type) ?? 'shield-check'} title={name}>
        <ValidityTag state={state} style={styles.tag} />
      </ListRow>
      <ThemedText variant="label">
        {t('account.products.valid', { period: period.filter(Boolean).join(' ') })}
      </ThemedText>
      {description && <ThemedText color="onSurfaceVariant">{description}</ThemedText>}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: SPACING.xs },
  tag: { alignSelf: 'flex-start', marginTop: 2 },
});
