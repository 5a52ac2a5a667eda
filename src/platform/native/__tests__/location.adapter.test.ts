import { AppRegistry, AppState } from 'react-native';
import BackgroundGeolocation, {
  type HeadlessEvent,
  type Location,
} from 'react-native-background-geolocation';

import { createLocationAdapter } from '../location.adapter';

// The library ships no mock.
jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: false,
  ready: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  changePace: jest.fn(),
  onLocation: jest.fn(),
  registerHeadlessTask: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const library = jest.mocked(BackgroundGeolocation);
const NOTICE = { title: 'Shift in progress', text: 'Sharing the bus location' };

function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    timestamp: '2027-01-10T06:00:00.000Z',
    coords: {
      latitude: 25.2,
      longitude: 55.27,
      accuracy: 8,
      heading: 90,
      speed: 11,
    },
    ...overrides,
  } as Location;
}

function setUpAdapter() {
  jest.clearAllMocks();
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const adapter = createLocationAdapter();
  const onFix = jest.fn();
  adapter.onFix(onFix);
  return {
    adapter,
    onFix,
    emitLocation: library.onLocation.mock.calls[0][0],
    runLocationTask: library.registerHeadlessTask.mock.calls[0][0],
    runKeepTimersTask: registerTask.mock.calls[0][1](),
    emitAppState: addAppStateListener.mock.calls[0][1],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('converts a location to a fix', () => {
  const { emitLocation, onFix } = setUpAdapter();

  emitLocation(buildLocation());

  expect(onFix).toHaveBeenCalledWith({
    lat: 25.2,
    lng: 55.27,
    timestampMs: Date.UTC(2027, 0, 10, 6),
    accuracyM: 8,
    heading: 90,
    speedMps: 11,
  });
});

it('reports an unknown heading and speed as null', () => {
  const { emitLocation, onFix } = setUpAdapter();

  emitLocation(
    buildLocation({
      coords: {
        latitude: 25.2,
        longitude: 55.27,
        accuracy: 8,
        heading: -1,
        speed: -1,
      },
    }),
  );

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({ heading: null, speedMps: null }),
  );
});

it('ignores the samples that precede a fix', () => {
  const { emitLocation, onFix } = setUpAdapter();

  emitLocation(buildLocation({ sample: true }));

  expect(onFix).not.toHaveBeenCalled();
});

it('delivers fixes after Android destroys the activity', () => {
  const { runLocationTask, onFix } = setUpAdapter();

  runLocationTask({
    name: 'location',
    params: buildLocation(),
  } as HeadlessEvent);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 25.2 }));
});

it('forces the moving state when tracking starts', async () => {
  const { adapter } = setUpAdapter();

  await adapter.startTracking(NOTICE);

  expect(library.changePace).toHaveBeenCalledWith(true);
});

it('keeps the foreground service notice when a single fix is requested', async () => {
  const { adapter } = setUpAdapter();
  library.getCurrentPosition.mockResolvedValue(buildLocation());
  await adapter.startTracking(NOTICE);

  await adapter.getCurrentFix();

  expect(library.ready.mock.lastCall?.[0].app?.notification).toMatchObject(
    NOTICE,
  );
});

it('stops only after a slow start has finished', async () => {
  const { adapter } = setUpAdapter();
  library.start.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 5000)),
  );
  adapter.startTracking(NOTICE);
  await jest.advanceTimersByTimeAsync(1000);

  adapter.stopTracking();
  await jest.runAllTimersAsync();

  expect(library.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    library.changePace.mock.invocationCallOrder[0],
  );
});

it('stops tracking after a failed start', async () => {
  const { adapter } = setUpAdapter();
  library.start.mockRejectedValueOnce(new Error('Permission denied'));
  await expect(adapter.startTracking(NOTICE)).rejects.toThrow();

  await adapter.stopTracking();

  expect(library.stop).toHaveBeenCalled();
});

it('calls ready again when the app returns to the foreground during tracking', async () => {
  const { adapter, emitAppState } = setUpAdapter();
  await adapter.startTracking(NOTICE);

  emitAppState('active');
  await jest.runAllTimersAsync();

  expect(library.ready).toHaveBeenCalledTimes(2);
});

it('holds the timer task open until tracking stops', async () => {
  const { adapter, runKeepTimersTask } = setUpAdapter();
  const onTaskEnd = jest.fn();
  await adapter.startTracking(NOTICE);
  runKeepTimersTask({}).then(onTaskEnd);
  await jest.runAllTimersAsync();
  expect(onTaskEnd).not.toHaveBeenCalled();

  await adapter.stopTracking();

  expect(onTaskEnd).toHaveBeenCalled();
});

it('ends the timer task at once outside a shift', async () => {
  const { runKeepTimersTask } = setUpAdapter();

  await expect(runKeepTimersTask({})).resolves.toBeUndefined();
});
