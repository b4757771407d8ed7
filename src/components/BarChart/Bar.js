import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants';

// Keeps a value of zero visible, and so distinct from a missing one.
const MIN_BAR_HEIGHT = 1.5;

function getBarColor({ isHighlighted, isMuted }) {
  if (isHighlighted) {
    return colors.green;
  }
  return isMuted ? colors.muted : colors.navy;
}

function getBarPaint(bar, isSelected) {
  const color = getBarColor(bar);
  const isGold = isSelected && !bar.isHighlighted;
  return {
    fill: isGold ? colors.gold : color,
    fillOpacity: bar.isEstimated ? 0.18 : 1,
    stroke: isGold ? colors.goldDark : color,
    strokeWidth: isGold || bar.isEstimated ? 1 : 0,
  };
}

function Bar({ bar, index, isSelected, layout }) {
  if (bar.isBlank) {
    return null;
  }
  const { barWidth, bottom, getColumnCenter, getY } = layout;
  const centerX = getColumnCenter(index);
  const zeroY = getY(0);
  const markRadius = Math.min(barWidth / 2, 2.5);

  return (
    <G>
      {bar.value === null ? (
        <Circle
          testID="chart-missing-bar"
          cx={centerX}
          cy={zeroY - 5}
          r={markRadius}
          fill="none"
          stroke={colors.inputBorder}
        />
      ) : (
        <Rect
          testID="chart-bar"
          x={centerX - barWidth / 2}
          y={
            bar.value < 0
              ? zeroY
              : Math.min(getY(bar.value), zeroY - MIN_BAR_HEIGHT)
          }
          width={barWidth}
          height={Math.max(Math.abs(getY(bar.value) - zeroY), MIN_BAR_HEIGHT)}
          rx={Math.min(barWidth / 3, 4)}
          {...getBarPaint(bar, isSelected)}
        />
      )}
      {bar.isCurrent && (
        <Path d={`M${centerX} ${bottom + 2} l5 7 h-10 z`} fill={colors.navy} />
      )}
      {bar.isHighlighted && (
        <Circle
          cx={centerX}
          cy={Math.min(getY(bar.value), zeroY) - 6}
          r={markRadius}
          fill={colors.green}
        />
      )}
    </G>
  );
}

// A drag then redraws only the two bars whose selection changed.
export default memo(Bar);
