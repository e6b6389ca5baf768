import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import OfflineBanner from '../../components/common/OfflineBanner';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import DetailLayout from '../../components/layout/DetailLayout';
import FavouriteFigure from '../../components/overview/FavouriteFigure';
import useFavouriteSummaries from '../../hooks/useFavouriteSummaries';
import useOpenFavourite from '../../hooks/useOpenFavourite';
import { TARGET_ICONS } from '../../utils/favourites';

export default function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const { favourites, query } = useFavouriteSummaries();
  const openFavourite = useOpenFavourite();

  function renderFavourite(favourite) {
    const { targetType, targetId, name, summary } = favourite;
    const typeName = t(`account.favourites.types.${targetType}`);
    const isGone = query.isCurrent && !summary && targetType !== 'route';
    // The figure of a route would cost a route search for each row.
    const hasFigure = summary !== null && targetType !== 'route';
    return (
      <ListRow
        key={`${targetType}:${targetId}`}
        icon={TARGET_ICONS[targetType]}
        title={name ?? typeName}
        subtitle={isGone ? t('account.favourites.gone') : (summary?.address ?? (name && typeName))}
        onPress={() => openFavourite(favourite)}
        action={<FavouriteStar targetType={targetType} targetId={targetId} name={name} />}
      >
        {hasFigure && <FavouriteFigure favourite={favourite} />}
      </ListRow>
    );
  }

  return (
    <DetailLayout title={t('account.favourites.title')} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      {favourites.length > 0 ? (
        <RowGroup>{favourites.map(renderFavourite)}</RowGroup>
      ) : (
        <StateMessage
          icon="star-outline"
          title={t('account.favourites.emptyTitle')}
          text={t('account.favourites.emptyText')}
          actionLabel={t('account.favourites.openMap')}
          onAction={() => navigation.navigate('MapTab')}
        />
      )}
    </DetailLayout>
  );
}
