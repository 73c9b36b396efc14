import { launch, press, pressTab } from './support/phone';
import { screen } from '@testing-library/react-native';
import { recordOf } from '../src/shared/testing/people';

const ENGLAND = { jurisdiction: 'gb-eng', countryCode: 'GB', hasFamilyDoctor: true };

test('in England, dates have the day first, the check is for the bowel, and the doctor is a GP', async () => {
  const records = [recordOf('colorectal', 'fit', '2023-03-01')];
  await launch({ ...ENGLAND, age: 60 }, { records });
  await pressTab(/^Settings/);
  expect(screen.getByText('Registered with a GP')).toBeOnTheScreen();
  await pressTab(/^My checks/);
  await press(/^Bowel screening/);
  expect(screen.getByText(/From this test: .*, 1\sMarch 2023\./)).toBeOnTheScreen();
});

test('Sources for Manitoba lists BreastCheck once', async () => {
  await launch({ jurisdiction: 'ca-mb' });
  await pressTab(/^Sources/);
  expect(screen.getAllByText('BreastCheck')).toHaveLength(1);
});
