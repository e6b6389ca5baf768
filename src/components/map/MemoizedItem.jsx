import isEqual from 'fast-deep-equal';
import { memo } from 'react';

function MemoizedItem({ Component, ...itemProps }) {
  return <Component {...itemProps} />;
}

/** Renders a marker, shape or row only when its props differ by value: each response brings new objects for unchanged items. */
export default memo(MemoizedItem, isEqual);
