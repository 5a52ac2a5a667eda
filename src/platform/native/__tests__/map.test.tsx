import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapHandle, MapViewProps } from '../../map.interface';
import { GoogleMapView } from '../map/map-view.component';
import { GoogleMarker } from '../map/overlays.component';

const mockMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: async () => ({ zoom: 14 }),
};

// The library ships no mock.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement(View, props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const CENTER = { lat: 25, lng: 55 };

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapHandle>();
  render(
    <GoogleMapView
      ref={ref}
      accessibilityLabel="Map"
      colorScheme="light"
      initialCamera={{ center: CENTER, zoom: 15 }}
      {...props}
    />,
  );
  return { handle: ref.current!, map: screen.getByLabelText('Map') };
}

function buildMarker(appearanceKey: string) {
  return (
    <GoogleMarker
      accessibilityLabel="Bus"
      coordinate={CENTER}
      appearanceKey={appearanceKey}
    >
      {null}
    </GoogleMarker>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('reports ready only once the map also has a size', () => {
  const onReady = jest.fn();
  const { map } = renderMap({ onReady });
  fireEvent(map, 'mapReady');
  expect(onReady).not.toHaveBeenCalled();

  fireEvent(map, 'layout', {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('moves the camera without animation for a duration of 0', () => {
  renderMap().handle.moveCamera({ center: CENTER, zoom: 17, heading: 90 }, 0);

  expect(mockMap.setCamera).toHaveBeenCalledWith({
    center: { latitude: 25, longitude: 55 },
    zoom: 17,
    heading: 90,
    pitch: 0,
  });
});

it('fits an area around a single coordinate', () => {
  renderMap().handle.fitCoordinates([CENTER], 24);

  const [southWest, northEast] = mockMap.fitToCoordinates.mock.calls[0][0];
  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.002, 5);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'for a move with isGesture=%s, reports %d user pans',
  (isGesture, expectedCount) => {
    const onUserPan = jest.fn();

    fireEvent(
      renderMap({ onUserPan }).map,
      'regionChangeStart',
      {},
      { isGesture },
    );

    expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports the corners and zoom of the viewport', async () => {
  const onViewportChange = jest.fn();
  const { map } = renderMap({ onViewportChange });

  await map.props.onRegionChangeComplete({
    latitude: 25,
    longitude: 55,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });

  expect(onViewportChange).toHaveBeenCalledWith({
    southWest: { lat: 24, lng: 53 },
    northEast: { lat: 26, lng: 57 },
    zoom: 14,
  });
});

it('stops redrawing a marker once it is rasterized', () => {
  render(buildMarker('onTime'));

  act(() => jest.runAllTimers());

  expect(screen.getByLabelText('Bus')).toHaveProp('tracksViewChanges', false);
});

it('redraws a marker when its appearance changes', () => {
  render(buildMarker('onTime'));
  act(() => jest.runAllTimers());

  screen.rerender(buildMarker('late'));

  expect(screen.getByLabelText('Bus')).toHaveProp('tracksViewChanges', true);
});
