const HERE = { coords: { latitude: 45.5, longitude: -73.6 } };

function startOn(platform) {
  jest.resetModules();
  jest.useFakeTimers();
  const { AppState, Platform } = require('react-native');
  Platform.OS = platform;
  const Geolocation = require('@react-native-community/geolocation');
  const { locate, GIVE_UP_MS } = require('.');
  const become = (state) => AppState.addEventListener.mock.lastCall[1](state);

  /** As in RNCGeolocation.mm, where the time-out starts with the call; Android's starts after. */
  function promptFor(ms, answer) {
    Geolocation.getCurrentPosition.mockImplementation((found, failed, { timeout }) => {
      setTimeout(failed, platform === 'ios' ? timeout : ms + timeout, { code: 3 });
      setTimeout(become, 0, platform === 'ios' ? 'inactive' : 'background');
      setTimeout(become, ms, 'active');
      setTimeout(answer, ms + 1000, found, failed);
    });
    const outcome = locate();
    jest.advanceTimersByTime(ms + GIVE_UP_MS);
    return outcome;
  }
  return { Geolocation, locate, GIVE_UP_MS, promptFor };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a coarse, recent position is asked of the system, while in use', async () => {
    const { Geolocation, locate } = startOn(platform);
    Geolocation.getCurrentPosition.mockImplementation((found) => found(HERE));
    expect(await locate()).toEqual({ lat: 45.5, lon: -73.6 });
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
      enableHighAccuracy: false,
      maximumAge: 600_000,
    });
    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    [1, 'refused'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('error code %i is %s', async (code, outcome) => {
    const { Geolocation, locate } = startOn(platform);
    Geolocation.getCurrentPosition.mockImplementation((_, failed) => failed({ code }));
    expect(await locate()).toBe(outcome);
  });

  test.each([
    ['a yes', (found) => found(HERE), { lat: 45.5, lon: -73.6 }],
    ['a no', (_, failed) => failed({ code: 1 }), 'refused'],
    ['a yes with no fix', () => undefined, 'unavailable'],
  ])('%s counts after two minutes at the prompt', async (_, answer, outcome) => {
    expect(await startOn(platform).promptFor(120_000, answer)).toEqual(outcome);
  });

  test('a call that never answers is given up on', async () => {
    const { locate, GIVE_UP_MS } = startOn(platform);
    const outcome = locate();
    jest.advanceTimersByTime(GIVE_UP_MS);
    expect(await outcome).toBe('unavailable');
  });
});
