import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADIUS } from '../../config/theme';

const CODE_SIZE = 232;
// The blank margin that scanners need, in modules.
const QUIET_ZONE_WIDTH = 4;

function createModulePath(rows) {
  return rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

/** Black on white in the dark theme too, because many scanners cannot read an inverted code. */
export default function MemberQrCode({ memberNumber }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, size } = encode(memberNumber, { ecc: 'M', border: QUIET_ZONE_WIDTH });
  return (
    <View
      accessible
      role="img"
      aria-label={t('account.card.qrCode')}
      style={[styles.code, { backgroundColor: colors.white }]}
    >
      <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={createModulePath(data)} fill={colors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.tile },
});
