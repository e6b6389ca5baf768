import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconAction from '../common/IconAction';

export default function BackButton({ isFloating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="arrow-left"
      label={t('common.back')}
      color={isFloating ? 'primary' : 'onSurface'}
      isFloating={isFloating}
      onPress={() => navigation.goBack()}
    />
  );
}
