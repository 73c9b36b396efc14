import { exactly } from './app.mjs';

/**
 * The steps of a walk. Each has a name, a control to tap, and a proof that the tap's result is on
 * screen: texts that were not there before, or `gone(text)` for one that was. A radio or a checkbox
 * that is given no proof is proved by its own tick.
 */
export const step = (name, target, ...proofs) => ({
  name,
  ...(target.tap ? target : { tap: target }),
  shows: proofs.filter((proof) => !proof.gone),
  hides: proofs.flatMap((proof) => proof.gone ?? []),
});

/** A step to a screen or a state that the walk has not seen before. */
export const view = (name, ...rest) => ({ ...step(name, ...rest), screen: name });

export const fill = (label, value, screen) => ({ fill: label, value, screen });

export const gone = (text) => ({ gone: text });

export const radio = (tap) => ({ tap, role: 'radio' });

export const tick = (tap) => ({ tap, role: 'checkbox' });

/** The controls, texts and steps that most walks need, in the words of `t`. */
export function movesIn(t) {
  const whole = (key) => exactly(t(key));
  const [BACK, NEXT, SAVE, CANCEL, CLOSE, UNDO] = 'back next save cancel close undo'
    .split(' ')
    .map((name) => whole(`common.${name}`));
  const places = {
    'My checks': 'checks.banner',
    'the check': 'where.title',
    'the step': 'where.outcome',
    'all steps': 'step.all',
    Settings: 'people.add',
  };
  return {
    ...{ whole, BACK, NEXT, SAVE, CANCEL, CLOSE, UNDO },
    SEE_ALL: t('step.seeAll', { what: '' }).trim(),
    HOME: t(places['My checks']),
    WHERE: t(places['the check']),
    OUTCOME: t(places['the step']),
    SETTINGS: t(places.Settings),
    tab: (name) => ({ tap: t(`tabs.${name}`), role: 'tab' }),
    backTo: (place, from) => step(`Back to ${place}, from ${from}`, BACK, t(places[place])),
    /** The longest part of a string that has no blank in it. */
    partOf: (key) =>
      t(key)
        .split(/{{\w+}}/)
        .reduce((longest, part) => (part.length > longest.length ? part : longest))
        .trim(),
  };
}

/** The pages behind a check's bottom bar, each with a text of its own. */
export const CHECK_PAGES = [
  ['HowTo', 'How to get it', 'test.aiNotice'],
  ['Expect', 'What to expect', 'test.before'],
  ['Rule', 'Rule and source', 'rule.plain'],
  ['History', 'Past tests', 'record.history'],
  ['Symptoms', 'Symptoms', 'test.symptoms'],
];

/** From the age to the last answer of the first questions. `answers` are keys under `answers`. */
export function firstQuestions(t, age, answers, make = step) {
  const { NEXT, whole } = movesIn(t);
  return [
    fill(t('questions.age.label'), age),
    ...Object.entries(answers).flatMap(([question, answer]) => [
      make(`Question: ${t(`questions.${question}.short`)}`, NEXT, t(`questions.${question}.title`)),
      step(`Answer: ${t(`questions.${question}.short`)}`, radio(whole(`answers.${answer}`))),
    ]),
  ];
}
