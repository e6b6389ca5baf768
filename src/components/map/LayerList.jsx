import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import QueryView from '../common/QueryView';
import MemoizedItem from './MemoizedItem';

const RowDivider = () => <Divider bold />;

/**
 * The list in the map sheet, with the loading, error and offline states of `query`.
 * `Row` receives `{ item }`; `emptyState` shows when `items` is empty.
 */
export default function LayerList({ query, items, header, Row, emptyState }) {
  // A stored response may cover another area, so it cannot tell that this one is empty.
  const shownQuery = items.length === 0 && !query.isCurrent ? { ...query, data: undefined } : query;
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <MemoizedItem Component={Row} item={item} />}
      ItemSeparatorComponent={RowDivider}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryView query={shownQuery} isPlain>
            {() => items.length === 0 && emptyState}
          </QueryView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: SPACING.xl },
  header: { gap: SPACING.sm },
});
