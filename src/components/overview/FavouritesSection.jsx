import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useOpenFavourite from '../../hooks/useOpenFavourite';
import { TARGET_ICONS } from '../../utils/favourites';
import ActionButton from '../common/ActionButton';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import SurfaceCard from '../common/SurfaceCard';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import FavouriteFigure from './FavouriteFigure';

// Each route among them costs a route search.
const MAX_TILE_COUNT = 8;
const MIN_TILE_WIDTH = 120;

function FavouriteTile({ favourite }) {
  const { t } = useTranslation();
  const openFavourite = useOpenFavourite();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const { targetType, name } = favourite;
  return (
    <SurfaceCard onPress={() => openFavourite(favourite)} style={[styles.tile, { minWidth }]}>
      <View style={styles.heading}>
        <ThemedIcon name={TARGET_ICONS[targetType]} size={15} color="onSurfaceVariant" />
        <ThemedText variant="secondary" color="onSurfaceVariant" numberOfLines={2} style={styles.name}>
          {name ?? t(`account.favourites.types.${targetType}`)}
        </ThemedText>
      </View>
      <FavouriteFigure favourite={favourite} />
    </SurfaceCard>
  );
}

/** `favourites` come from `useFavouriteSummaries`. */
export default function FavouritesSection({ favourites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('account.favourites.title')}</SectionTitle>
      {favourites.length > 0 ? (
        <View style={styles.grid}>
          {favourites.slice(0, MAX_TILE_COUNT).map(favourite => (
            <FavouriteTile key={`${favourite.targetType}:${favourite.targetId}`} favourite={favourite} />
          ))}
        </View>
      ) : (
        <RowGroup>
          <ListRow
            icon="star-outline"
            title={t('account.favourites.emptyTitle')}
            subtitle={t('account.favourites.emptyText')}
            onPress={() => navigation.navigate('MapTab')}
          />
        </RowGroup>
      )}
      {favourites.length > MAX_TILE_COUNT && (
        <ActionButton
          variant="text"
          label={t('overview.favourites.showAll', { number: favourites.length })}
          onPress={() => navigation.navigate('Favourites')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: 14, gap: 2, alignItems: 'flex-start' },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
});
