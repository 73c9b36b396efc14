import {
  control,
  launch,
  LAVAL,
  onCommit,
  openCheck,
  press,
  pressTab,
  spyOn,
  startBooking,
  title,
  type,
} from './support/phone';
import { screen } from '@testing-library/react-native';
import { unstable_IdlePriority as IDLE, unstable_scheduleCallback as schedule } from 'scheduler';
import { pickDay } from './support/datePicker';

const buildPlan = jest.spyOn(require('../src/shared/screening/buildPlan'), 'buildPlan');

/** From here on no frame comes, so nothing happens that waits for a paint. */
const holdFrames = () => spyOn(global, 'requestAnimationFrame').mockReturnValue(0);

const reactIsIdle = () => new Promise((idle) => schedule(IDLE, idle));

/** Those of the screens beneath too. */
const allTexts = () =>
  screen
    .UNSAFE_getAllByType('Text')
    .map(({ children }) => children.filter((it) => typeof it === 'string').join(''));

/** Presses a control outside `act`, which would merge commits, and gives what each one showed. */
async function commitsAfter(target) {
  const commits = [];
  onCommit.mockImplementation(() => commits.push({ title: title(), texts: allTexts() }));
  holdFrames();
  buildPlan.mockClear();
  global.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    target.props.onClick({ nativeEvent: {} });
    for (let turn = 0; turn < 10; turn++) {
      await jest.advanceTimersByTimeAsync(10);
      await reactIsIdle();
    }
  } finally {
    global.IS_REACT_ACT_ENVIRONMENT = true;
    onCommit.mockReset();
  }
  return commits;
}

test('start-up draws My checks from one plan', async () => {
  holdFrames();
  await launch({ ...LAVAL, familyCancer: 'yes', everSmoked: true });
  expect(control(/^Breast screening/)).toHaveTextContent(/Due now/);
  expect(buildPlan).toHaveBeenCalledTimes(1);
});

test('a form is drawn once as it opens', async () => {
  await launch(LAVAL);
  await pressTab('Settings');
  const optionsOf = spyOn(require('../src/shared/wording/answers'), 'optionsOf');
  await press(/^Cervix/);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(optionsOf).toHaveBeenCalledTimes(1);
});

async function fillInARecord() {
  await openCheck('Breast screening');
  await press('I had this check');
  await press('2026', 'radio');
  await press('Normal', 'radio');
}

async function fillInABooking() {
  await startBooking();
  await pickDay('Day', '2027-03-18T10:00:00');
}

async function changeTheAge() {
  await launch(LAVAL);
  await pressTab('Settings');
  await press(/^Age/);
  await type('Age in years', '54');
}

async function changeTheRegion() {
  await launch({ hasBreasts: 'yes' });
  await pressTab('Settings');
  await press(/^Region/);
  await press(/^Quebec/, 'radio');
  await press(/^Health region/);
  await press(/^Laval/, 'radio');
}

async function answerAQuestion() {
  await openCheck('Diabetes', { jurisdiction: 'us', countryCode: 'US', age: 45 });
  await press(/^(Answer|Overweight)/);
  await press('Yes', 'radio');
}

test.each([
  ['a record', fillInARecord, 'Breast screening', /^Next due.*2028/, 1],
  ['a booking', fillInABooking, 'Your appointment', /^Add to calendar$/, 0],
  ['an answer', changeTheAge, 'Settings', /^54\b/, 1],
  ['a region', changeTheRegion, 'Settings', /^Quebec · Laval$/, 1],
  ['a further question', answerAQuestion, 'Diabetes screening', /^When was your last one/, 1],
])(
  'saving %s shows it and closes its form in one commit',
  async (_, fillIn, beneath, saved, plans) => {
    await fillIn();
    expect(allTexts()).not.toContainEqual(expect.stringMatching(saved));
    const [first, ...later] = await commitsAfter(control('Save'));
    expect(first.title).toBe(beneath);
    expect(first.texts).toContainEqual(expect.stringMatching(saved));
    // React Navigation then forgets the form's guard, in two commits that show nothing new.
    expect(later).toEqual([first, first]);
    expect(buildPlan).toHaveBeenCalledTimes(plans);
  },
);

describe('a covered screen', () => {
  const AWAITED = /^ · Waiting for the letter/;

  async function noteAWait() {
    await openCheck('Breast screening');
    await press(/^Your region's breast screening program/);
    await commitsAfter(control('They are sending a letter'));
  }

  test('is not drawn again in the frame of a save', async () => {
    await noteAWait();
    expect(title()).toMatch(/letter/);
    expect(allTexts()).not.toContainEqual(expect.stringMatching(AWAITED));
  });

  test('is current as it is uncovered, even before any frame', async () => {
    await noteAWait();
    await press('Back');
    await press('Back');
    expect(control(/^Breast screening/)).toHaveTextContent(/Waiting for the letter/);
  });
});
