import { launch, LAVAL, press, pressTab, stored, title } from './support/phone';
import { screen } from '@testing-library/react-native';

const WHICH = 'Which cancer ran in your family?';

/** With every other question settled, so that only this one can be offered. */
const open = (answers, skipped = []) =>
  launch(
    { ...LAVAL, age: 42, health: [], ...answers },
    { choices: { skipped, lastTests: { blood_pressure: 'never' } } },
  );

const offer = () => screen.queryByRole('button', { name: /^Make this plan yours/ });

async function changeTo(answer) {
  await pressTab('Settings');
  await press(/^Cancer in the family/);
  await press(answer, 'radio');
  await press('Save');
  await pressTab('My checks');
}

test.each([
  ['answered with "Not sure"', { relativesHad: 'unsure' }],
  ['answered with "None of these"', { relativesHad: [] }],
])('a change to the answer asks which cancer again, though it was %s', async (_, was) => {
  await open({ familyCancer: 'unsure', ...was });
  expect(offer()).not.toBeOnTheScreen();
  await changeTo('Yes');
  await press(offer());
  expect(title()).toBe(WHICH);
});

test('which cancer stays on offer after it is skipped, since the plan hangs on it', async () => {
  await open({ familyCancer: 'yes' }, ['relativesHad']);
  await press(offer());
  expect(title()).toBe(WHICH);
});

test('saving the same answer asks nothing again', async () => {
  await open({ familyCancer: 'yes', relativesHad: 'unsure' });
  await changeTo('Yes');
  expect(offer()).not.toBeOnTheScreen();
});

test('no change erases the cancers that were named', async () => {
  const relativesHad = ['breast', 'colorectal'];
  await open({ familyCancer: 'yes', relativesHad });
  for (const [answer, familyCancer] of [
    ['Not sure', 'unsure'],
    ['No', 'no'],
    ['Yes', 'yes'],
  ]) {
    await changeTo(answer);
    expect((await stored()).profile).toMatchObject({ familyCancer, relativesHad });
  }
});
