import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../config/theme';
import useNow from '../../hooks/useNow';
import { CHART_SIZE, createStepLine } from '../../utils/priceChart';

const DOT_SIZE = 8;
// Keeps the stroke of the highest and the lowest price inside the drawing.
const MARGIN = 4;
const VIEW_BOX = `0 ${-MARGIN} ${CHART_SIZE} ${CHART_SIZE + 2 * MARGIN}`;

/** A non-empty 7-day price `history` as a step line. It is decorative: state its figures in text beside it. */
export default function PriceChart({ history, height = 56, color = 'primary', dotColor = 'success', style }) {
  const { colors } = useTheme();
  const { path, endY } = createStepLine(history, useNow());
  const dotTop = (height * (endY + MARGIN)) / (CHART_SIZE + 2 * MARGIN) - DOT_SIZE / 2;
  return (
    <View aria-hidden style={[styles.chart, { height }, style]}>
      <Svg width="100%" height={height} viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Path
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={[styles.dot, { top: dotTop, backgroundColor: colors[dotColor] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingRight: DOT_SIZE / 2 },
  dot: { position: 'absolute', right: 0, width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
});
