import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import SurfaceCard from './SurfaceCard';

/** A card of rows with dividers between them. */
export default function RowGroup({ children, style }) {
  return (
    <SurfaceCard style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.xs },
});
