import {
  answer,
  chooseLaval,
  control,
  launch,
  LAVAL,
  openCheck,
  press,
  pressTab,
  spyOn,
  stored,
  title,
  type,
} from './support/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { recordOf } from '../src/shared/testing/people';
import { pickDay } from './support/datePicker';

const netInfoSetUp = [...NetInfo.configure.mock.calls];

test('the main journey: answer, see the plan, call, share, record and delete', async () => {
  const share = spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch();
  await chooseLaval();
  await type('Age in years', '130');
  expect(screen.getByText('Enter an age from 0 to 120.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await type('Age in years', ' 52 ');
  await answer('Yes', 'No', 'No', 'No', 'No', 'No');
  await press('See my checks');
  expect(await stored()).toMatchObject({
    profile: { ...LAVAL, age: 52, ageAnsweredOn: '2027-01-06' },
    draft: null,
  });

  expect(screen.getByRole('button', { name: /^Breast/ })).toHaveTextContent(/Due now/);
  await press(/^Breast screening/);
  await press('Call 450-978-2129');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:4509782129');
  await press('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringMatching(/52.*invitation letter/));
  await press('Back');
  await press('Rule and source');
  await press('Share rule');
  expect(share.mock.calls[0][0].message).toMatch(/“aged 50 to 74”[^]*https:\/\/www\.quebec\.ca/);
  await press('Back');

  await press('I had this check');
  await pickDay('Date of the test', '2025-01-07T20:30:00');
  await press('Normal', 'radio');
  await press('Save');
  expect(screen.getByText('Next due January 7, 2027, in 1 day')).toBeOnTheScreen();

  await press('Back');
  await pressTab('Settings');
  await press('Français', 'radio');
  await pressTab('Mes dépistages');
  expect(control(/^Dépistage.*sein/)).toHaveTextContent(
    /Prochain test le 7\sjanvier\s2027, dans 1 jour\b/,
  );
  await pressTab('Paramètres');
  await press('Supprimer toutes mes données');
  await press('Oui, tout supprimer');
  expect(screen.getByText(/Not medical advice/)).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a screen that cannot be drawn says so, and Try again opens the saved plan', async () => {
  const logged = spyOn(console, 'error').mockImplementation(() => undefined);
  const records = [recordOf('breast', 'mammogram', '2023')];
  await openCheck('Breast screening', LAVAL, { records });
  const fault = new Error('cannot be drawn');
  const citation = spyOn(require('../src/shared/wording/citation'), 'citationOf');
  citation.mockImplementation(() => {
    throw fault;
  });
  await press('Rule and source');
  citation.mockRestore();
  expect(title()).toBe('Something went wrong');
  expect(logged.mock.calls.flat()).toContain(fault);

  await press(/^Try again/);
  expect(title()).toBe('My checks');
  expect((await stored()).records).toEqual(records);
});

test("netinfo's ping is turned off, once, before first use", () => {
  expect(netInfoSetUp.map(([options]) => options.reachabilityShouldRun())).toEqual([false]);
});
