import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { getAdjustableProps } from '../getAdjustableProps';
import Axes from './Axes';
import Bar from './Bar';
import { getChartLayout } from './getChartLayout';
import ReferenceLine from './ReferenceLine';

const WIDTH_BEFORE_LAYOUT = 300;

/**
 * A bar may carry further fields for renderHeader and describeBar.
 *
 * @typedef {object} ChartBar
 * @property {number | null} value null is missing, drawn as a ring on the axis.
 * @property {boolean} [isBlank] Draws nothing, as for a day in the future.
 * @property {string} [axisLabel] Give it to as many bars as fit.
 * @property {boolean} [isEstimated] Outlined instead of filled.
 * @property {boolean} [isHighlighted] Green, with a dot above.
 * @property {boolean} [isMuted] Grey.
 * @property {boolean} [isCurrent] Marked by a triangle below the axis.
 */

/**
 * Touch or drag selects a bar. The selection is the chart's own state, so that a
 * drag doesn't re-render the screen; a new `key` resets it to initialIndex.
 *
 * @param {object} props
 * @param {ChartBar[]} props.bars
 * @param {string} props.unit Shown above the value axis.
 * @param {string} props.label The chart's name for screen readers.
 * @param {(bar: ChartBar, index: number) => string} props.describeBar For screen readers.
 * @param {(bar: ChartBar, index: number) => React.ReactNode} [props.renderHeader]
 * @param {(bar: ChartBar, index: number) => React.ReactNode} [props.renderFooter]
 * @param {{ label: string, value?: number, values?: (number | null)[] }} [props.referenceLine]
 *   A dashed line at value, or stepping through one of values per bar.
 * @param {number} [props.initialIndex]
 * @param {number} [props.height]
 */
export default function BarChart({
  bars,
  unit,
  label,
  describeBar,
  renderHeader,
  renderFooter,
  referenceLine,
  initialIndex = 0,
  height = 210,
}) {
  const { formatNumber } = useFormat();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [touchedIndex, setTouchedIndex] = useState(null);
  const chartPageXRef = useRef(0);

  const clampIndex = index => Math.max(Math.min(index, bars.length - 1), 0);
  const selectedIndex = clampIndex(touchedIndex ?? initialIndex);
  const selectedBar = bars[selectedIndex];

  const referenceValues = useMemo(
    () => referenceLine?.values ?? bars.map(() => referenceLine?.value ?? null),
    [bars, referenceLine],
  );
  const layout = useMemo(
    () =>
      getChartLayout({
        width,
        height,
        barCount: bars.length,
        values: [...bars.map(bar => bar.value), ...referenceValues].filter(
          value => value !== null,
        ),
        formatNumber,
      }),
    [width, height, bars, referenceValues, formatNumber],
  );

  function selectTouchedBar({ nativeEvent }) {
    const x = nativeEvent.pageX - chartPageXRef.current;
    setTouchedIndex(clampIndex(layout.getColumnIndex(x)));
  }

  function startDrag(event) {
    // On Android, locationX is relative to whichever view the finger moves over.
    const { pageX, locationX } = event.nativeEvent;
    chartPageXRef.current = pageX - locationX;
    selectTouchedBar(event);
  }

  function handleLayout({ nativeEvent }) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  if (!selectedBar) {
    return null;
  }
  return (
    <View style={styles.chart}>
      {renderHeader?.(selectedBar, selectedIndex)}
      <View
        {...getAdjustableProps({
          label,
          valueText: describeBar(selectedBar, selectedIndex),
          onAdjust: step => setTouchedIndex(clampIndex(selectedIndex + step)),
        })}
        accessibilityHint={referenceLine?.label}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={selectTouchedBar}
        style={styles.plot}
      >
        <Svg width={width} height={height}>
          <Rect
            x={layout.getColumnLeft(selectedIndex)}
            y={layout.top}
            width={layout.columnWidth}
            height={layout.bottom - layout.top}
            rx={3}
            fill={colors.gold}
            fillOpacity={0.3}
          />
          <Axes bars={bars} unit={unit} layout={layout} />
          {bars.map((bar, index) => (
            <Bar
              key={index}
              bar={bar}
              index={index}
              isSelected={index === selectedIndex}
              layout={layout}
            />
          ))}
          {referenceValues.some(value => value !== null) && (
            <ReferenceLine
              label={referenceLine.label}
              values={referenceValues}
              layout={layout}
            />
          )}
        </Svg>
      </View>
      {renderFooter?.(selectedBar, selectedIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  plot: { overflow: 'hidden', pointerEvents: 'box-only' },
});
