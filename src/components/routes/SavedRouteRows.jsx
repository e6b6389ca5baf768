import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../utils/routePlan';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import FavouriteStar from '../favourites/FavouriteStar';

export default function SavedRouteRows({ savedRoutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {savedRoutes.map(({ id, name, modes }) => (
        <ListRow
          key={id}
          icon={MODE_ICONS[modes[0]]}
          title={name}
          subtitle={joinDetails(...modes.map(mode => t(`routes.modes.${mode}`)))}
          action={<FavouriteStar targetType="route" targetId={id} name={name} />}
          onPress={() => navigation.navigate('SavedRoute', { routeId: id })}
        />
      ))}
    </RowGroup>
  );
}
