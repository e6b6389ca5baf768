import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import useMapLayer from '../../hooks/useMapLayer';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconAction from '../common/IconAction';
import LayerHeading from './LayerHeading';
import NavigateButton from './NavigateButton';

/** The sheet of the selected pin. `destination` adds "Navigate" and `onOpenDetail` adds "Details". */
export default function SelectionPanel({
  title,
  subtitle,
  headerAction,
  destination,
  onOpenDetail,
  children,
}) {
  const { t } = useTranslation();
  const { selectItem } = useMapLayer();
  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      <LayerHeading title={title} subtitle={subtitle}>
        {headerAction}
        <IconAction
          icon="close"
          color="onSurfaceVariant"
          label={t('common.close')}
          onPress={() => selectItem(null)}
        />
      </LayerHeading>
      {children}
      <ButtonRow>
        {onOpenDetail && <ActionButton variant="tonal" label={t('common.details')} onPress={onOpenDetail} />}
        {destination && <NavigateButton destination={destination} />}
      </ButtonRow>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: SPACING.xl, gap: SPACING.md },
});
