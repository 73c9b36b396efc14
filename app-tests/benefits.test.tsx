import { LAVAL, openCheck, press } from './support/phone';
import { screen } from '@testing-library/react-native';
import { relativesWith } from '../src/shared/testing/situations';

async function weighUp(name, answers) {
  await openCheck(name, { ...LAVAL, ...answers });
  await press(/^What to\sexpect/);
  await press(/^Benefits and downsides/);
}
const dots = () => screen.queryAllByLabelText(/^Dots that/).map(({ props }) => props['aria-label']);
const NO_FIGURE = /no figure that covers/;

test('at 60, a mammogram shows the deaths that it prevents beside its harms, with their period and source', async () => {
  await weighUp('Breast', { age: 60 });
  expect(dots()).toEqual([
    'Dots that show 7 in 1,000 are spared; 13 in 1,000 still die of it',
    'Dots that show 453 in 1,000',
    'Dots that show 10 in 1,000',
  ]);
  expect(
    screen.getAllByText('Women 50 to 69, a mammogram every 2 years for 20 years'),
  ).toHaveLength(3);
  expect(screen.getAllByRole('link', { name: /Quebec's health ministry/ })).toHaveLength(3);
});

test('in her forties, the figures are those for her forties', async () => {
  await weighUp('Breast', { age: 49 });
  expect(dots()[0]).toBe('Dots that show 1 in 1,000 is spared');
  expect(screen.queryByText(/50 to 69/)).toBeNull();
});

test.each([
  ['Breast', { age: 70 }],
  ['Breast', { age: 60, sex: 'male' }],
  ['Breast', { age: 60, hasBreasts: 'unspecified' }],
  ['Colorectal', { age: 60, ...relativesWith('colorectal', 48) }],
  ['Colorectal', { age: 60, hadBefore: ['colorectal'] }],
  ['Cervical', { age: 40, hasCervix: 'yes', health: ['weak_immunity'] }],
])('%s, %j: no benefit is drawn from figures about other people', async (name, answers) => {
  await weighUp(name, answers);
  expect(screen.getByText(NO_FIGURE)).toBeOnTheScreen();
  expect(dots().filter((label) => /spared/.test(label))).toEqual([]);
});

test.each([
  ['Cervical', { age: 40, hasCervix: 'yes' }, /A New Zealand estimate/],
  ['Cholesterol', { age: 60, sex: 'male' }, /benefit of the medicine, not of the blood test/],
  ['Prostate', { age: 60, hasProstate: 'yes' }, /not been shown to help men live longer/],
])('%s says what its figure is not', async (name, answers, words) => {
  await weighUp(name, answers);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText(NO_FIGURE)).toBeNull();
  expect(screen.queryByText(/\b33\b/)).toBeNull();
});
