import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { phone } from '@/testing/phone';
import { PinMap } from './PinMap';
import { layOutPlot, PIN_SPACING } from './plot-layout';

const origin = { lat: 33.45, lng: -112.07 };
const pin = (id, north, east) => ({ id, name: id, lat: origin.lat + north, lng: origin.lng + east });

test('the plot keeps directions true, and moves pins apart that would overlap', () => {
  const pins = [pin('north', 0.1, 0), pin('beside it', 0.1, 0.0001), pin('east', 0, 0.1)];
  const layout = layOutPlot({ origin, pins, selectedId: null, unit: 'mi' }, 348);
  const [north, beside, east] = layout.pins;
  expect(north.truth.y).toBeLessThan(layout.origin.y);
  expect(east.truth.x).toBeGreaterThan(layout.origin.x);
  expect(Math.hypot(north.x - beside.x, north.y - beside.y)).toBeGreaterThanOrEqual(PIN_SPACING);
});

test('with a Maps key, the plot stands in until the tiles have loaded', async () => {
  Constants.expoConfig.extra.hasMapsKey = true;
  const onSelect = jest.fn();
  await render(
    <PinMap origin={origin} pins={[pin('north', 0.1, 0)]} selectedId={null} onSelect={onSelect} unit="mi" />,
  );
  expect(screen.getByTestId('pin-plot')).toBeOnTheScreen();
  await fireEvent(screen.getByTestId('map-view', { includeHiddenElements: true }), 'mapLoaded');
  expect(screen.queryByTestId('pin-plot')).toBeNull();
  expect(phone.map.fitted).toHaveLength(2);
  await fireEvent.press(screen.getByRole('button', { name: 'Pin 1, north' }));
  expect(onSelect).toHaveBeenCalledWith('north');
});
