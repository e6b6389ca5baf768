import { useNavigation } from '@react-navigation/native';
import ListRow from '../common/ListRow';

export default function ScreenLinkRow({ screenName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(screenName)} {...rowProps} />;
}
