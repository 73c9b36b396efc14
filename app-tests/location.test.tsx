import { openCheck, press, restart, setAppState, stored, type, wait } from './support/phone';
import Geolocation from '@react-native-community/geolocation';
import { act, screen } from '@testing-library/react-native';

const MONTREAL = { coords: { latitude: 45.5017, longitude: -73.5673 } };
const offer = () => screen.queryByRole('button', { name: 'Use my location' });

/** The library calls back with a position, or with code 1 (denied), 2 (no fix) or 3 (timed out). */
async function reply(result) {
  const [found, failed] = Geolocation.getCurrentPosition.mock.lastCall;
  await act(async () => (result.coords ? found : failed)(result));
  await wait();
}

async function search(town) {
  await type('Postal code or town', town);
  await press('Search');
}

beforeEach(async () => {
  await openCheck('Breast screening');
  await press('Find places nearby');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  await press('Use my location');
});

test('a prompt that is read slowly still gives places, and the position is not stored', async () => {
  const before = await stored();
  await setAppState('inactive');
  await wait(120_000);
  await setAppState('active');
  await reply(MONTREAL);
  expect(screen.getByText('Near you')).toBeOnTheScreen();
  expect(screen.getAllByText(/km in a straight line/)).not.toEqual([]);
  expect(await stored()).toEqual(before);
});

test('a refusal outlasts a restart, and a typed search still works', async () => {
  await reply({ code: 1 });
  expect(screen.getByText(/Location is off for this app/)).toBeOnTheScreen();
  await restart();
  await press(/^Breast screening/);
  await press('Find places nearby');
  expect(offer()).toBeNull();
  await search('matane');
  expect(screen.getByText('Hôpital de Matane')).toBeOnTheScreen();
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('after a refusal, a tap in Nearby asks again, and a yes is remembered', async () => {
  await reply({ code: 1 });
  await press('Try my location again');
  await reply(MONTREAL);
  expect(screen.getByText('Near you')).toBeOnTheScreen();
  expect(offer()).toBeOnTheScreen();
  expect((await stored()).settings.locationRefused).toBe(false);
});

test.each([
  ['no fix', () => reply({ code: 2 })],
  ['no answer at all', () => wait(30_000)],
])('%s is not a refusal', async (_, happen) => {
  await happen();
  expect(screen.getByText(/We could not find your location/)).toBeOnTheScreen();
  expect(offer()).toBeOnTheScreen();
  expect((await stored()).settings.locationRefused).toBe(false);
});

test('a position that comes late does not replace a typed search', async () => {
  await search('matane');
  await reply(MONTREAL);
  expect(screen.getByText('Hôpital de Matane')).toBeOnTheScreen();
});
