import Geolocation from '@react-native-community/geolocation';
import { GIVE_UP_MS, locate } from '.';

test('a coarse, recent position is asked of the system, with a time limit', async () => {
  Geolocation.getCurrentPosition.mockImplementation((found) =>
    found({ coords: { latitude: 45.5, longitude: -73.6 } }),
  );
  expect(await locate()).toEqual({ lat: 45.5, lon: -73.6 });
  expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
    enableHighAccuracy: false,
    timeout: 10_000,
    maximumAge: 600_000,
  });
  expect(Geolocation.setRNConfiguration.mock.calls[0][0].locationProvider).toBe('android');
});

test.each([
  [1, 'refused'],
  [2, 'refused'],
  [3, 'timedOut'],
])('error code %i is %s', async (code, outcome) => {
  Geolocation.getCurrentPosition.mockImplementation((_, failed) => failed({ code }));
  expect(await locate()).toBe(outcome);
});

test('a position call that never answers is given up on', async () => {
  jest.useFakeTimers();
  Geolocation.getCurrentPosition.mockImplementation(() => undefined);
  const outcome = locate();
  jest.advanceTimersByTime(GIVE_UP_MS);
  expect(await outcome).toBe('timedOut');
});
