import { G, Line, Path } from 'react-native-svg';
import { colors, fonts } from '../../constants';
import ChartLabel from './ChartLabel';
import { LABEL_FONT_SIZE } from './getChartLayout';

const LEGEND_LINE_WIDTH = 21;
const DASHED_STROKE = {
  stroke: colors.goldDark,
  strokeDasharray: '5 3',
  strokeWidth: 1.5,
};

function getStepPath(values, { getColumnLeft, getY }) {
  return values
    .map((value, index) => {
      if (value === null) {
        return '';
      }
      const command = index > 0 && values[index - 1] !== null ? 'L' : 'M';
      return `${command}${getColumnLeft(index)} ${getY(value)} H${getColumnLeft(index + 1)}`;
    })
    .join(' ');
}

/** One value, or null, per bar. The label stands above the plot, clear of bars. */
export default function ReferenceLine({ label, values, layout }) {
  const path = getStepPath(values, layout);
  const legendLeft = layout.right - LEGEND_LINE_WIDTH;
  return (
    <G>
      {/* The light line keeps the dashes visible where they cross dark bars. */}
      <Path d={path} fill="none" stroke={colors.card} strokeWidth={1.5} />
      <Path d={path} fill="none" {...DASHED_STROKE} />
      <Line
        x1={legendLeft}
        x2={layout.right}
        y1={7}
        y2={7}
        {...DASHED_STROKE}
      />
      <ChartLabel
        x={legendLeft - 6}
        y={LABEL_FONT_SIZE}
        textAnchor="end"
        fill={colors.goldDark}
        fontFamily={fonts.bold}
      >
        {label}
      </ChartLabel>
    </G>
  );
}
