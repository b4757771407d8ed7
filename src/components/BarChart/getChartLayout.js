import { getAxisTicks } from './getAxisTicks';

export const LABEL_FONT_SIZE = 11;

const UNIT_LABEL_HEIGHT = 26;
const X_AXIS_HEIGHT = 26;
const Y_AXIS_GAP = 6;
const MAX_BAR_WIDTH = 28;

/** SVG text can't be measured before it is drawn. */
export function estimateLabelWidth(text) {
  return text.length * LABEL_FONT_SIZE * 0.62;
}

function countFractionDigits(value) {
  return String(value).split('.')[1]?.length ?? 0;
}

/** The chart's scales, in dp. Each bar stands in the middle of its column. */
export function getChartLayout({
  width,
  height,
  barCount,
  values,
  formatNumber,
}) {
  const tickValues = getAxisTicks(values);
  const fractionDigitCount = Math.max(...tickValues.map(countFractionDigits));
  const ticks = tickValues.map(value => ({
    value,
    label: formatNumber(value, fractionDigitCount),
  }));
  const min = ticks[0].value;
  const max = ticks[ticks.length - 1].value;
  const labelRight = Math.max(
    ...ticks.map(tick => estimateLabelWidth(tick.label) + 2),
  );
  const left = labelRight + Y_AXIS_GAP;
  const top = UNIT_LABEL_HEIGHT;
  const bottom = height - X_AXIS_HEIGHT;
  const columnWidth = (width - left) / Math.max(barCount, 1);

  return {
    ticks,
    labelRight,
    left,
    right: width,
    top,
    bottom,
    columnWidth,
    barWidth: Math.min(columnWidth * 0.7, MAX_BAR_WIDTH),
    getColumnLeft: index => left + index * columnWidth,
    getColumnCenter: index => left + (index + 0.5) * columnWidth,
    getColumnIndex: x => Math.floor((x - left) / columnWidth),
    getY: value => bottom - ((value - min) / (max - min)) * (bottom - top),
  };
}
