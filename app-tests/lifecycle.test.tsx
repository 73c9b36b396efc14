import {
  answer,
  chooseLaval,
  control,
  launch,
  LAVAL,
  openCheck,
  press,
  pressTab,
  restart,
  setAppState,
  stored,
  title,
  type,
  wait,
} from './support/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { appointmentOf } from '../src/shared/testing/people';

describe('a restart', () => {
  test('keeps a record and the language', async () => {
    await openCheck('Breast screening');
    await press('I had this check');
    await press('2026', 'radio');
    await press('Normal', 'radio');
    await press('Save');
    await press('Back');
    await pressTab('Settings');
    await press('Français', 'radio');
    await restart();
    expect(title()).toBe('Mes dépistages');
    expect(control(/^Dépistage.*sein/)).toHaveTextContent(/Prochain test en 2028/);
  });

  test('resumes the questions at the first open one, with every answer kept', async () => {
    await launch();
    await chooseLaval();
    await type('Age in years', '61');
    await answer('Yes', 'No', 'No', 'Yes', 'Not sure');
    await press('Next');
    await restart();
    expect(title()).toMatch(/family doctor/);
    await press('Yes', 'radio');
    await press('See my checks');
    expect(title()).toBe('My checks');
    expect((await stored()).profile).toMatchObject({
      ...LAVAL,
      age: 61,
      hasCervix: 'no',
      everSmoked: true,
      familyCancer: 'unsure',
      hasFamilyDoctor: true,
    });
  });

  test('shows a wrong age again, with its message', async () => {
    await launch();
    await chooseLaval();
    await type('Age in years', '130');
    await restart();
    expect(screen.getByText('Enter an age from 0 to 120.')).toBeOnTheScreen();
    expect(control('Next')).toBeDisabled();
  });

  test('after resuming, finishing and deleting everything, Welcome is empty', async () => {
    await launch();
    await chooseLaval();
    await type('Age in years', '61');
    await answer('No', 'No', 'No', 'No', 'No', 'No');
    await restart();
    await press('See my checks');
    await pressTab('Settings');
    await press('Delete all my data');
    await press('Yes, delete everything');
    await press('Continue');
    expect(control(/^Quebec/, 'radio')).not.toBeChecked();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('never flashes Welcome while a slow read is under way', async () => {
    const read = AsyncStorage.getMany;
    jest
      .spyOn(AsyncStorage, 'getMany')
      .mockImplementationOnce((keys) => new Promise((done) => setTimeout(done, 3000, read(keys))));
    await launch(LAVAL);
    expect(screen.queryByRole('heading')).toBeNull();
    await wait(3000);
    expect(title()).toBe('My checks');
  });
});

describe('a return from the background', () => {
  async function returnOn(instant) {
    await setAppState('background');
    jest.setSystemTime(new Date(instant));
    await setAppState('active');
  }

  test('works the plan out again', async () => {
    await launch({ ...LAVAL, age: 49 });
    expect(control(/^Breast screening/)).not.toHaveTextContent(/Due now/);
    await returnOn('2028-01-06T10:00:00');
    expect(control(/^Breast screening/)).toHaveTextContent(/Due now/);
  });

  test('keeps the form that was open, and takes the new day for today', async () => {
    await openCheck('Breast screening');
    await press('I had this check');
    await press('Normal', 'radio');
    await type('Note (optional)', 'left side');
    await returnOn('2027-01-08T10:00:00');
    await press('Today', 'radio');
    await press('Save');
    expect((await stored()).records).toMatchObject([{ doneOn: '2027-01-08', note: 'left side' }]);
  });

  test('asks about a booking that has passed', async () => {
    await launch(LAVAL, { appointments: [appointmentOf('breast', '2027-03-18')] });
    await returnOn('2027-03-19T10:00:00');
    expect(screen.getByRole('heading', { name: /^Did you go on March\s18/ })).toBeOnTheScreen();
  });
});
