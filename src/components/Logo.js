import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../constants';

// The geometry of src/assets/logo.svg.
const PETAL_PATH = 'M0-11C-7-17-6.5-28 3-36C8-27 7-18 0-11Z';
const PETAL_ANGLES = [0, 40, 80, 120, 160, 200, 240, 280, 320];

export default function Logo({ size = 46 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Rect
          x={-50}
          y={-50}
          width={100}
          height={100}
          rx={26}
          fill={colors.navy}
        />
        {PETAL_ANGLES.map(angle => (
          <Path
            key={angle}
            d={PETAL_PATH}
            fill={colors.gold}
            transform={`rotate(${angle})`}
          />
        ))}
        <Circle r={7.5} fill={colors.greenOnDark} />
      </Svg>
    </View>
  );
}
