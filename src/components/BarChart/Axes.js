import { G, Line } from 'react-native-svg';
import { colors } from '../../constants';
import ChartLabel from './ChartLabel';
import { estimateLabelWidth, LABEL_FONT_SIZE } from './getChartLayout';

export default function Axes({ bars, unit, layout }) {
  const { ticks, labelRight, left, right, bottom, getY, getColumnCenter } =
    layout;
  return (
    <G>
      <ChartLabel x={0} y={LABEL_FONT_SIZE}>
        {unit}
      </ChartLabel>
      {ticks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={left}
            x2={right}
            y1={getY(value)}
            y2={getY(value)}
            stroke={value === 0 ? colors.muted : colors.divider}
          />
          <ChartLabel x={labelRight} y={getY(value) + 4} textAnchor="end">
            {label}
          </ChartLabel>
        </G>
      ))}
      {bars.map(({ axisLabel }, index) =>
        axisLabel ? (
          <ChartLabel
            key={index}
            x={Math.min(
              getColumnCenter(index),
              right - estimateLabelWidth(axisLabel) / 2,
            )}
            y={bottom + 21}
            textAnchor="middle"
          >
            {axisLabel}
          </ChartLabel>
        ) : null,
      )}
    </G>
  );
}
