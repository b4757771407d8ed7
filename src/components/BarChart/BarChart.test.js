import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { AppText, BarChart } from '..';
import { renderComponent } from '../../../test/app/helpers/renderComponent';
import { getAxisTicks } from './getAxisTicks';
import { getChartLayout } from './getChartLayout';

function ChartScreen({ values, onRender }) {
  onRender?.();
  return (
    <BarChart
      label="Prices"
      unit="ct"
      bars={values.map(value => ({ value }))}
      describeBar={bar => `${bar.value} cents`}
      renderHeader={bar => <AppText>{`Selected ${bar.value}`}</AppText>}
    />
  );
}

function dragTo(locationX) {
  const chart = screen.getByLabelText('Prices');
  const createTouch = x => ({ nativeEvent: { locationX: x, pageX: x + 32 } });
  fireEvent(chart, 'responderGrant', createTouch(30));
  fireEvent(chart, 'responderMove', createTouch(locationX));
}

test('selects the bar under a dragging finger', () => {
  renderComponent(<ChartScreen values={[10, 20, 30]} />);

  dragTo(160);

  expect(screen.getByText('Selected 20')).toBeVisible();
});

test('keeps the last bar selected when the finger leaves the chart', () => {
  renderComponent(<ChartScreen values={[10, 20, 30]} />);

  dragTo(900);

  expect(screen.getByText('Selected 30')).toBeVisible();
});

test('does not re-render the screen during a drag', () => {
  const onRender = jest.fn();
  renderComponent(<ChartScreen values={[10, 20, 30]} onRender={onRender} />);

  dragTo(160);

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('lets a screen reader step through the bars', () => {
  renderComponent(<ChartScreen values={[10, 20, 30]} />);
  const chart = screen.getByRole('adjustable', { name: 'Prices' });

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(chart).toHaveAccessibilityValue({ text: '20 cents' });
});

test('hangs a negative bar below the zero line', () => {
  renderComponent(<ChartScreen values={[10, -5]} />);

  const [positiveBar, negativeBar] = screen
    .getAllByTestId('chart-bar')
    .map(bar => bar.props);

  expect(negativeBar.y).toBeCloseTo(positiveBar.y + positiveBar.height);
  expect(negativeBar.height).toBeCloseTo(positiveBar.height / 2);
});

test('draws a missing value differently from zero', () => {
  renderComponent(<ChartScreen values={[0, null, 5]} />);

  expect(screen.getAllByTestId('chart-bar')).toHaveLength(2);
  expect(screen.getAllByTestId('chart-missing-bar')).toHaveLength(1);
});

test('does not mark a blank bar as missing', () => {
  renderComponent(
    <BarChart bars={[{ value: null, isBlank: true }]} describeBar={() => ''} />,
  );

  expect(screen.queryByTestId('chart-missing-bar')).toBeNull();
});

test('labels every tick with the same number of decimals', () => {
  const { ticks } = getChartLayout({
    width: 300,
    height: 200,
    barCount: 1,
    values: [0.14],
    formatNumber: (value, digitCount) => value.toFixed(digitCount),
  });

  expect(ticks.map(tick => tick.label)).toEqual([
    '0.00',
    '0.05',
    '0.10',
    '0.15',
  ]);
});

describe('getAxisTicks', () => {
  test.each([
    [
      [24, 35],
      [0, 10, 20, 30, 40],
    ],
    [[0.28], [0, 0.1, 0.2, 0.3]],
    [
      [-4, 31],
      [-10, 0, 10, 20, 30, 40],
    ],
    [
      [0, 0],
      [0, 1],
    ],
  ])('spans %j with %j', (values, expectedTicks) => {
    expect(getAxisTicks(values)).toEqual(expectedTicks);
  });

  test('spans zero and any values with at most six ticks', () => {
    const value = fc.integer({ min: -1e8, max: 1e8 }).map(wh => wh / 1000);
    fc.assert(
      fc.property(fc.array(value), values => {
        const ticks = getAxisTicks(values);

        expect(ticks.length).toBeLessThanOrEqual(6);
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(0, ...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(0, ...values));
      }),
      { seed: 1 },
    );
  });
});
