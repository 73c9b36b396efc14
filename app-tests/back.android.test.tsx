import {
  answer,
  chooseLaval,
  control,
  emit,
  launch,
  LAVAL,
  openCheck,
  press,
  pressTab,
  restart,
  stored,
  title,
  type,
  wait,
} from './support/phone';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { native } from './support/native';

const leftTheApp = native.invokeDefaultBackPressHandler;

/** An open dialog is a window of its own, and gets the key in place of the app. */
async function back() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  if (!dialog) return emit('hardwareBackPress');
  fireEvent(dialog, 'requestClose');
  await wait();
}

test('Back goes up one screen, then through the tabs, and only then leaves the app', async () => {
  await launch(LAVAL);
  await pressTab('Settings');
  await back();
  expect(title()).toBe('My checks');
  await press(/^Breast screening/);
  await press('Rule and source');
  await back();
  expect(title()).toBe('Breast screening');
  await back();
  expect(title()).toBe('My checks');
  expect(leftTheApp).not.toHaveBeenCalled();
  await back();
  expect(leftTheApp).toHaveBeenCalledTimes(1);
});

test('Back steps through the questions, and each keeps its answer', async () => {
  await launch();
  await chooseLaval();
  await type('Age in years', '50');
  await answer('Yes', 'No');
  await press('Next');
  await back();
  expect(title()).toBe('Do you have a cervix?');
  expect(control('No', 'radio')).toBeChecked();
  await back();
  expect(control('Yes', 'radio')).toBeChecked();
  await back();
  expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('50');
  await back();
  await back();
  await press('Continue');
  expect(control(/^Quebec/, 'radio')).toBeChecked();
  expect(control(/Health region/)).toHaveTextContent(/Laval/);
  await press('Next');
  await press('Next');
  expect(title()).toBe('Do you have breasts?');
  expect(leftTheApp).not.toHaveBeenCalled();
});

test('Back works on resumed questions, and never returns to finished ones', async () => {
  await launch();
  await chooseLaval();
  await type('Age in years', '50');
  await answer('Yes');
  await restart();
  await back();
  expect(title()).toBe('Do you have breasts?');
  await answer('No', 'No', 'No', 'No', 'No');
  await press('See my checks');
  await back();
  expect(title()).toBe('My checks');
  expect(leftTheApp).toHaveBeenCalledTimes(1);
});

test('Back on a changed form asks first, and Back on the question keeps what was typed', async () => {
  await openCheck('Breast screening');
  await press('I had this check');
  await type('Note (optional)', 'left side');
  await back();
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  await back();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('left side');
  await back();
  await press('Leave');
  expect(title()).toBe('Breast screening');
  expect((await stored()).records).toEqual([]);
});

test('Back asks nothing when a form is as it opened', async () => {
  await openCheck('Breast screening');
  await press('I had this check');
  await type('Note (optional)', 'x');
  await type('Note (optional)', '');
  await back();
  expect(title()).toBe('Breast screening');
});

test('Back on a changed answer asks first, and leaving keeps the old one', async () => {
  await launch(LAVAL);
  await pressTab('Settings');
  await press(/^Age/);
  await type('Age in years', '60');
  await back();
  await press('Leave');
  expect(title()).toBe('Settings');
  expect((await stored()).profile.age).toBe(52);
});

test('Back on "Delete all your data?" deletes nothing', async () => {
  await launch(LAVAL);
  await pressTab('Settings');
  await press('Delete all my data');
  await back();
  expect(screen.queryByText('Delete all your data?')).toBeNull();
  expect((await stored()).profile).toMatchObject(LAVAL);
});
