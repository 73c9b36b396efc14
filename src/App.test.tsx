import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Share } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { removeIntlThatHermesLacks } from './shared/testing/hermes';
import { profileOf } from './shared/testing/people';

removeIntlThatHermesLacks();
const { App } = require('./App');
const { storage } = require('./services/storage');
const netInfoSetUp = [...NetInfo.configure.mock.calls];

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}
async function pick(instant) {
  const picker = screen.UNSAFE_getByType(DateTimePickerModal);
  await act(async () => picker.props.onConfirm(instant ?? picker.props.date));
}
const stored = async (part) =>
  JSON.parse(await AsyncStorage.getItem(`checkup-guide/${part}`))?.data;

async function launch(answers) {
  if (answers) {
    const profile = JSON.stringify({ format: 1, data: profileOf(answers) });
    await AsyncStorage.setItem('checkup-guide/profile', profile);
  }
  storage.store.setState(storage.store.getInitialState(), true);
  render(<App />);
  await settle();
}
const LAVAL = { region: 'quebec', healthRegion: '13', hasBreasts: 'yes' };

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00') });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the main journey: answer, see the plan, call, record, share and delete', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  Linking.openURL.mockResolvedValue(undefined);
  await launch();
  await press('Continue');
  await press(/^Quebec/, 'radio');
  await press(/Health region/);
  await press('Laval', 'radio');
  await press('Next');
  fireEvent.changeText(screen.getByLabelText('Age in years'), '130');
  expect(screen.getByText('Enter an age from 0 to 120.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Age in years'), ' 52 ');
  for (const answer of ['Yes', 'No', 'No', 'No', 'No', 'No']) {
    await press('Next');
    await press(answer, 'radio');
  }
  await press('See my checks');
  expect(await stored('profile')).toMatchObject({ ...LAVAL, age: 52, ageAnsweredOn: '2027-01-06' });

  expect(screen.getByRole('button', { name: /Breast/ })).toHaveTextContent(/Due now/);
  await press(/Breast screening/);
  await press('Call 450-978-2129');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:4509782129');
  await press('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringMatching(/52.*invitation letter/));
  await press('Share rule');
  expect(share.mock.calls[0][0].message).toMatch(/“aged 50 to 74”[^]*https:\/\/www\.quebec\.ca/);

  await press('I had this check');
  await pick(new Date('2025-01-07T20:30:00'));
  await press('Save');
  expect(screen.getByText('Next due January 7, 2027, in 1 day')).toBeOnTheScreen();

  await press('Back');
  await press('Settings', 'tab');
  await press('Français', 'radio');
  await press('Mes dépistages', 'tab');
  expect(screen.getByText('Prochain test le 7 janvier 2027, dans 1 jour')).toBeOnTheScreen();
  await press('Paramètres', 'tab');
  await press('Supprimer toutes mes données');
  await press('Oui, tout supprimer');
  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the picker gets both limits, and saving checks the date again', async () => {
  await launch(LAVAL);
  await press(/Breast screening/);
  await press('I had this check');
  const { minimumDate, maximumDate } = screen.UNSAFE_getByType(DateTimePickerModal).props;
  expect([minimumDate, maximumDate].map((limit) => limit.toDateString())).toEqual([
    'Tue Jan 01 1974',
    'Wed Jan 06 2027',
  ]);
  await pick(new Date('2027-01-07T09:00:00'));
  await press('Save');
  expect(screen.getByText('The date cannot be in the future.')).toBeOnTheScreen();
  expect(await stored('records')).toBeUndefined();
  await pick(new Date('2027-01-05T20:30:00'));
  await press('Save');
  expect(await stored('records')).toMatchObject([{ doneOn: '2027-01-05', test: 'mammogram' }]);
});

test('a picker confirmed untouched gives today', async () => {
  await launch(LAVAL);
  await press(/Breast screening/);
  await press('I had this check');
  await pick();
  await press('Save');
  expect(await stored('records')).toMatchObject([{ doneOn: '2027-01-06' }]);
});

test('the plan is worked out again when the app returns to the foreground', async () => {
  await launch({ ...LAVAL, age: 49 });
  expect(screen.queryByRole('heading', { name: 'Due now' })).toBeNull();
  jest.setSystemTime(new Date('2028-01-06T10:00:00'));
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, on]) => on('active')));
  expect(screen.getByRole('heading', { name: 'Due now' })).toBeOnTheScreen();
});

test('Welcome never flashes while a slow read is under way', async () => {
  const read = AsyncStorage.getMany;
  jest
    .spyOn(AsyncStorage, 'getMany')
    .mockImplementationOnce((keys) => new Promise((done) => setTimeout(done, 3000, read(keys))));
  await launch(LAVAL);
  expect(screen.queryByRole('heading')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByRole('heading', { name: 'My checks' })).toBeOnTheScreen();
});

test('a call that cannot be opened shows the number, with Copy', async () => {
  Linking.openURL.mockRejectedValue(new Error('no dialler'));
  await launch({ ...LAVAL, age: 60, hasProstate: 'yes' });
  await press(/Prostate screening/);
  await press('Call 811');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:811');
  expect(screen.getByText(/If the call did not start/)).toBeOnTheScreen();
  expect(screen.getByText('Then: option 3')).toBeOnTheScreen();
  await press('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith('811');
});

test('a position that comes late does not replace a typed search', async () => {
  await launch(LAVAL);
  await press(/Breast screening/);
  await press('Find places nearby');
  await press('Use my location');
  fireEvent.changeText(screen.getByLabelText('Postal code or town'), 'matane');
  await press('Search');
  const [found] = Geolocation.getCurrentPosition.mock.calls[0];
  await act(async () => found({ coords: { latitude: 45.5, longitude: -73.6 } }));
  expect(screen.getByText('Hôpital de Matane')).toBeOnTheScreen();
});

test("netinfo's ping is turned off, once, before first use", () => {
  expect(netInfoSetUp.map(([options]) => options.reachabilityShouldRun())).toEqual([false]);
});
