import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';

const PETAL_COUNT = 10;
// One ray floret with the chicory's toothed tip, pointing up from the centre at (50, 50).
const PETAL_PATH = 'M47.4,35 L40.8,6.5 L43.8,1.4 L46.9,5 L50,0 L53.1,5 L56.2,1.4 L59.2,6.5 L52.6,35Z';

export default function ChicoryLogo({ size, color = 'onHeader' }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G fill={colors[color]}>
        {Array.from({ length: PETAL_COUNT }, (unused, index) => (
          <Path key={index} d={PETAL_PATH} transform={`rotate(${(index * 360) / PETAL_COUNT} 50 50)`} />
        ))}
        <Circle cx={50} cy={50} r={8} />
      </G>
    </Svg>
  );
}
