import { act, renderHook } from '@testing-library/react-native';

import { useMapAvailability } from '../hooks/map-availability.hook';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the map as unavailable after 8 s without tiles', () => {
  const { result } = renderHook(useMapAvailability);

  act(() => jest.advanceTimersByTime(8_000));

  expect(result.current.isMapUnavailable).toBe(true);
});

it('recovers when tiles load late', () => {
  const { result } = renderHook(useMapAvailability);
  act(() => jest.advanceTimersByTime(8_000));

  act(result.current.markTilesLoaded);

  expect(result.current.isMapUnavailable).toBe(false);
});
