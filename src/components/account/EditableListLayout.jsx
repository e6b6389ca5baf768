import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import DetailLayout from '../layout/DetailLayout';
import AccountQueryView from './AccountQueryView';

/** A list that the user adds to. `emptyState` is `{ icon, title, text }`; `children` follow a list that has items. */
export default function EditableListLayout({
  title,
  query,
  renderItem,
  emptyState,
  addLabel,
  onAdd,
  children,
}) {
  const hasItems = query.data?.items.length > 0;
  return (
    <DetailLayout
      title={title}
      onRefresh={query.refetch}
      footer={hasItems && <ActionButton icon="plus" label={addLabel} onPress={onAdd} />}
    >
      <AccountQueryView query={query}>
        {({ items }) =>
          hasItems ? (
            <RowGroup>{items.map(renderItem)}</RowGroup>
          ) : (
            <StateMessage {...emptyState} actionLabel={addLabel} onAction={onAdd} />
          )
        }
      </AccountQueryView>
      {hasItems && children}
    </DetailLayout>
  );
}
