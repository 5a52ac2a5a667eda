import {
  addWaypoint,
  moveStop,
  removeStop,
  type DraftStop,
} from '../utils/stop-list.util';

/** Stops A to D due north, 5 minutes apart, each leg with one waypoint. */
const STOPS: DraftStop[] = [...'ABCD'].map((name, index) => ({
  key: name,
  name,
  nameAr: null,
  lat: 25 + index / 100,
  lng: 55,
  instruction: null,
  dwellSec: 20,
  plannedOffsetSec: index === 0 ? null : index * 300,
  waypoints: index === 0 ? [] : [{ lat: 24.995 + index / 100, lng: 55 }],
}));

const getOffsets = (stops: DraftStop[]) =>
  stops.map(stop => stop.plannedOffsetSec);
const countWaypoints = (stops: DraftStop[]) =>
  stops.map(stop => stop.waypoints.length);

it('clears the offset of a moved stop', () => {
  expect(getOffsets(moveStop(STOPS, 3, 1))).toEqual([null, null, 300, 600]);
});

it('clears the waypoints of the legs that a move changes', () => {
  expect(countWaypoints(moveStop(STOPS, 3, 1))).toEqual([0, 0, 0, 1]);
});

it('ignores a move past the end', () => {
  expect(moveStop(STOPS, 3, 4)).toBe(STOPS);
});

it('counts offsets from the new first stop', () => {
  expect(getOffsets(removeStop(STOPS, 0))).toEqual([null, 300, 600]);
});

it('keeps the waypoints on both sides of a removed stop', () => {
  expect(countWaypoints(removeStop(STOPS, 1))).toEqual([0, 2, 1]);
});

it('inserts a waypoint into the nearest segment', () => {
  const point = { lat: 25.012, lng: 55.001 };

  expect(addWaypoint(STOPS, point)[2]?.waypoints[0]).toBe(point);
});
