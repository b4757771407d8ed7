import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

const HEIGHT = 56;
const DOT_RADIUS = 4;

// Keeps a steady load from looking like wild swings.
const MIN_RANGE_WATTS = 200;

/** A line through recentWatts, which ends in a dot at the latest value. */
export default function WattsTrace({ recentWatts, color }) {
  const [width, setWidth] = useState(0);
  const values =
    recentWatts.length > 1 ? recentWatts : [recentWatts[0], recentWatts[0]];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const scale =
    (HEIGHT - 4 * DOT_RADIUS) / Math.max(highest - lowest, MIN_RANGE_WATTS);
  const getY = watts => HEIGHT / 2 - (watts - (lowest + highest) / 2) * scale;
  const endX = Math.max(width - DOT_RADIUS, 0);
  const points = values
    .map(
      (watts, index) =>
        `${(endX * index) / (values.length - 1)},${getY(watts)}`,
    )
    .join(' ');

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.trace}
    >
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={endX}
          cy={getY(values.at(-1))}
          r={DOT_RADIUS}
          fill={color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { flex: 1, height: HEIGHT, overflow: 'hidden' },
});
