import { contentOf, control, diagnosis, exactly, readyToTap, shown, wordsIn } from './app.mjs';

const QUESTIONS = [
  'hasBreasts',
  'hasCervix',
  'hasProstate',
  'everSmoked',
  'familyCancer',
  'hasFamilyDoctor',
];

/**
 * A walk through every screen and dialog, shared by the accessibility, privacy and speed checks.
 * Each step taps the control named `tap`, or types into the field named `fill`, and ends when the
 * text `shows` is on screen. `screen` names a view that has not been seen before. Tests that are
 * already stored do not change the walk, so long as they are old enough to leave each check due.
 */
export function tour(language) {
  const t = wordsIn(language);
  const whole = (key) => exactly(t(key));
  const step = (tap, shows, screen) => ({ tap, shows, screen });
  const radio = (...args) => ({ ...step(...args), role: 'radio' });
  const tick = (...args) => ({ ...step(...args), role: 'checkbox' });
  const tab = (name, shows) => ({ ...step(t(`tabs.${name}`), shows, name), role: 'tab' });
  const back = (...args) => step(whole('common.back'), ...args);
  const next = (...args) => step(whole('common.next'), ...args);
  const save = (...args) => step(whole('common.save'), ...args);

  const quebec = contentOf('quebec', 'jurisdiction');
  const noCard = quebec.exceptions[0];
  const areas = contentOf('quebec', 'areas').label[language];
  const routes = contentOf('quebec', 'routes');
  const route = (id) => routes.find((it) => it.id === id);
  const centres = route('mammography-centre').lists.label[language];
  const [where, home, answers] = ['where.title', 'checks.banner', 'settings.answers'].map((key) =>
    t(key),
  );

  const onboarding = [
    step(t('common.continue'), t('region.title'), 'Region'),
    radio(t('region.anotherCountry'), t('region.search'), 'Country picker'),
    step(whole('common.close')),
    radio(/^Canada/, t('region.search'), 'Part picker'),
    radio(/^Ontario/, t('region.guidance'), 'Region, with a choice of guidance'),
    radio(quebec.offered.hint[language], areas),
    step(areas, t('areas.search'), 'Health region picker'),
    { fill: t('areas.search'), value: 'H2X' },
    radio(/^Montréal/),
    next(t('questions.age.title'), 'Age'),
    { fill: t('questions.age.label'), value: '130', screen: 'Age error' },
    { fill: t('questions.age.label'), value: '60' },
    ...QUESTIONS.flatMap((question) => [
      next(t(`questions.${question}.title`), question),
      radio(whole(question === 'hasFamilyDoctor' ? 'answers.no' : 'answers.yes')),
    ]),
    step(t('questions.finish'), home, 'My checks'),
    step(t('details.card'), t('details.health.why'), 'Health checklist'),
    tick(exactly(diagnosis('diabetes', language)), t('details.health.followed'), 'A diagnosis'),
    tick(exactly(diagnosis('diabetes', language))),
    next(t('details.health.unanswered'), 'Health checklist, unanswered'),
    back(home),
  ];

  const outcome = t('where.outcome');
  const severalChecks = [
    step(t('step.seeAll', { what: '' }).trim(), t('step.all'), 'All steps'),
    step(route('clic-sante').nextStep[language], outcome, 'A site for several checks'),
    step(t('step.howToBook'), t('where.ready'), 'What to pick on the site'),
    step(t('step.outcomes.noLuck'), t('step.whichChecks'), 'Which checks'),
    step(whole('common.cancel')),
    step(whole('step.outcomes.booked'), t('booking.covers'), 'Booking for several checks'),
    back(outcome),
    back(t('step.all')),
    back(home),
  ];

  const oneCheck = [
    step(t('check.breast'), where, 'Check detail'),
    step(route('breast-centre').name[language], outcome, 'Step'),
    step(t('where.moreFacts'), t('where.cost'), 'Cost and sources'),
    radio(
      language === 'en' ? 'Français' : 'English',
      language === 'en' ? 'Bonjour' : 'Hello',
      'Script in the other language',
    ),
    step(whole('handOff.copy'), t('handOff.copied')),
    step(t('script.readAloud'), t(`script.in.${language}`), 'Read aloud'),
    back(outcome),
    step(t('step.interpreter.title'), t('step.interpreter.hint'), 'Interpreter'),
    { fill: t('step.interpreter.language'), value: 'Tagalog' },
    save(outcome),
    step(t('step.outcomes.letter'), t('step.waiting.letter'), 'Wait'),
    back(where, 'Check detail with a wait'),
    step(t('step.came.letter'), centres, 'The letter came'),
    step(centres, t('centres.sort'), 'Centres'),
    step(t('nearby.whatToSay'), outcome, 'Step at one place'),
    step(t('step.outcomes.noLuck'), t('where.tryAnotherPlace'), 'No luck at one place'),
    step(t('nearby.whatToSay'), outcome),
    step(whole('step.outcomes.booked'), t('booking.title'), 'Booking'),
    save(t('booking.notADate'), 'Booking error'),
    { fill: t('booking.day'), value: '2028-02-01' },
    save(t('checks.addToCalendar'), 'Appointment'),
    step(t('checks.addToCalendar'), t('calendar.lead'), 'Calendar'),
    back(t('booking.yours')),
    back(t('centres.sort')),
    back(where, 'Check detail with an appointment'),
    step(t('where.family.which'), t('details.relativesHad.why'), 'Which cancer'),
    tick(t('cancers.lung.name')),
    tick(t('cancers.ovarian.name')),
    save(t('verdict.tell'), 'An assessment beside the test'),
    step(route('gap').name[language], outcome, 'A call for several checks'),
    step(RegExp(`^GAP.*${t('step.termMeaning')}`), t('common.close'), 'A local name'),
    step(whole('common.close')),
    back(where),
    step(t('where.nearby'), t('nearby.query'), 'Nearby'),
    { fill: t('nearby.query'), value: 'H2X 1Y4' },
    step(whole('nearby.search'), t('nearby.directions'), 'Places'),
    back(where),
    ...[
      ['HowTo', 'test.howTo'],
      ['Expect', 'test.before'],
      ['Rule', 'rule.plain'],
      ['History', 'record.history'],
      ['Symptoms', 'test.symptoms'],
    ].flatMap(([part, shows]) => [step(t(`test.parts.${part}`), t(shows), part), back(where)]),
    step(t('where.exceptions'), t('where.noException'), 'Exceptions'),
    step(exactly(noCard.label[language]), noCard.effect[language], 'Confirm an exception'),
    step(t('where.confirmException'), t('common.undo'), 'No health card'),
    step(`${t('common.undo')}, ${noCard.label[language]}`),
    back(home),
  ];

  const colonoscopy = language === 'en' ? /^Colonoscopy/ : /^Coloscopie/;
  const recording = [
    step(t('check.colorectal'), where, 'Online booking'),
    step(route('clic-sante').name[language], outcome),
    step(t('step.outcomes.noLuck'), t('step.whichChecks')),
    save(t('script.title'), 'Next route'),
    back(t('where.tryNext'), 'Check detail after no luck'),
    step(t('record.add'), t('record.date'), 'Record'),
    save(t('record.notADate'), 'Record errors'),
    radio('2024', t('record.addMonth')),
    step(t('record.addMonth'), t('record.noMonth')),
    step(t('record.return.add'), t('record.return.hint'), 'Months and a return date'),
    radio(t('record.return.date'), t('record.orExactDay'), 'A date to come back'),
    step(t('record.return.remove'), t('record.return.add')),
    radio(t('record.today')),
    radio(whole('answers.unsure')),
    radio(t('record.results.abnormal.label')),
    back(t('common.discard.title'), 'Leave without saving'),
    step(whole('common.cancel')),
    save(t('chips.follow_up'), 'Follow-up'),
    step(t('verdict.tell'), t('verdict.why'), 'What they decided'),
    save(t('problems.unanswered'), 'What they decided, unanswered'),
    back(where),
    step(t('record.add'), t('record.date')),
    radio('2027'),
    radio(colonoscopy),
    radio(t('record.results.pending.label')),
    save(t('record.order.text'), 'Which came first'),
    radio(RegExp(t('record.results.pending.short'))),
    step(t('common.continue'), t('record.addResult'), 'A result is awaited'),
    step(t('record.addResult'), t('record.result'), 'Add a result'),
    back(where),
    back(home, 'My checks with a follow-up and a booking'),
    step(whole('checks.summary'), t('summary.title'), 'Summary'),
    back(home),
  ];

  const tabs = [
    tab('Sources', t('tabs.Sources')),
    step(t('sources.others'), t('region.search'), 'Place picker'),
    radio('Alberta', contentOf('ca-ab', 'jurisdiction').guidanceName[language], 'Other sources'),
    back(t('sources.credits')),
    tab('Settings', answers),
    step(t('questions.everSmoked.short'), t('questions.everSmoked.why'), 'Edit'),
    save(answers),
    step(RegExp(`^${t('region.short')}`), t('region.why'), 'Edit region'),
    back(answers),
    step(RegExp(`^${t('details.smoking.short')}`), t('details.smoking.why'), 'Smoking'),
    tick(t('details.smoking.cutDown'), t('details.smoking.heavyYears')),
    save(t('details.smoking.problems.notYears'), 'Smoking errors'),
    tick(t('details.smoking.cutDown')),
    back(answers),
    step(t('details.relativesHad.short'), t('details.relativesHad.why')),
    tick(t('cancers.breast.name')),
    save(t('details.relatives.unusual'), 'Relatives'),
    save(t('details.relatives.notAnAge'), 'Relatives errors'),
    radio(t('details.relatives.counts.2')),
    tick(t('details.relatives.ageUnknown')),
    radio(t('details.relatives.notUnusual')),
    save(answers),
    step(t('record.allHistory'), t('record.results.abnormal.short'), 'All past tests'),
    step(t('record.results.abnormal.short'), t('record.edit'), 'Change a record'),
    step(t('record.delete'), t('record.deleteText'), 'Delete a record'),
    step(whole('common.delete'), t('record.deleted'), 'Undo'),
    back(answers),
    step(t('settings.backUp'), t('backup.why'), 'Backup'),
    back(answers),
    step(t('app.restore'), t('backup.restore.safe'), 'Restore'),
    back(answers),
    step(t('about.title'), t('about.limits'), 'About'),
    back(answers),
    step(t('settings.deleteAll'), t('settings.deleteText'), 'Delete'),
    step(t('settings.deleteYes'), t('app.pitch'), 'Welcome'),
  ];

  return [...onboarding, ...severalChecks, ...oneCheck, ...recording, ...tabs];
}

/** Takes one step. `press` works the control, with a click unless it is given. */
export async function take(page, { tap, role, fill, value, shows }, press = (it) => it.click()) {
  if (fill) await page.getByLabel(fill, { exact: true }).filter({ visible: true }).fill(value);
  else {
    await readyToTap(control(page, tap, role));
    await press(control(page, tap, role));
  }
  if (shows) await shown(page, shows).waitFor();
}

/** A press with no place, as from a screen reader. It is never a double tap, so nothing waits. */
export const activate = (target) => target.dispatchEvent('click');
