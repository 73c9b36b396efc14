import { contentOf, control, diagnosis, exactly, NOW, readyToTap, shown, wordsIn } from './app.mjs';
import {
  CHECK_PAGES,
  fill,
  firstQuestions,
  gone,
  movesIn,
  radio,
  step,
  tick,
  view,
} from './moves.mjs';

const ANSWERS = {
  hasBreasts: 'yes',
  hasCervix: 'yes',
  hasProstate: 'yes',
  everSmoked: 'yes',
  familyCancer: 'yes',
  hasFamilyDoctor: 'no',
};

/**
 * A walk through the screens and dialogs, shared by the accessibility, privacy and speed checks. It
 * is made of the steps in `moves.mjs`. Tests that are already stored do not change the walk, so long
 * as they are old enough to leave each check due.
 */
export function tour(language, year = NOW.getFullYear()) {
  const t = wordsIn(language);
  const { whole, partOf, tab, backTo, BACK, NEXT, SAVE, CANCEL, CLOSE, SEE_ALL } = movesIn(t);
  const { HOME, WHERE, OUTCOME, SETTINGS } = movesIn(t);

  const quebec = contentOf('quebec', 'jurisdiction');
  const noCard = quebec.exceptions[0];
  const areas = contentOf('quebec', 'areas').label[language];
  const routes = contentOf('quebec', 'routes');
  const route = (id) => routes.find((it) => it.id === id);
  const centres = route('mammography-centre').lists.label[language];
  const diabetes = tick(exactly(diagnosis('diabetes', language)));

  const onboarding = [
    view('Region', t('common.continue'), t('region.title')),
    view('Country picker', radio(t('region.anotherCountry')), t('region.search')),
    step('Close the country picker', CLOSE, gone(t('region.search'))),
    view('Part picker', radio(/^Canada/), t('region.search')),
    view('Region, with a choice of guidance', radio(/^Ontario/), gone(t('region.search'))),
    step('Choose Quebec', radio(quebec.offered.hint[language]), areas),
    view('Health region picker', areas, t('areas.search')),
    fill(t('areas.search'), 'H2X'),
    step('Choose a health region', radio(/^Montréal/), gone(t('areas.search'))),
    view('Age', NEXT, t('questions.age.title')),
    fill(t('questions.age.label'), '130', 'Age error'),
    ...firstQuestions(t, '60', ANSWERS, view),
    view('The last question, to My checks', t('questions.finish'), HOME, t('check.breast')),
    view('Health checklist', t('details.card'), t('details.health.why')),
    view('A diagnosis', diabetes, t('details.health.followed')),
    step('Untick a diagnosis', diabetes, gone(t('details.health.followed'))),
    view('Health checklist, unanswered', NEXT, t('details.health.unanswered')),
    backTo('My checks', 'the checklist'),
  ];

  const [booked, noLuck] = [whole('step.outcomes.booked'), t('step.outcomes.noLuck')];
  const severalChecks = [
    view('All steps', SEE_ALL, t('step.all')),
    view('A site for several checks', route('clic-sante').nextStep[language], OUTCOME),
    view('What to pick on the site', t('step.howToBook'), t('where.ready')),
    view('Which checks', noLuck, t('step.whichChecks')),
    step('Cancel which checks', CANCEL, gone(t('step.whichChecks'))),
    view('Booking for several checks', booked, t('booking.covers')),
    backTo('the step', 'a booking'),
    backTo('all steps', 'a step'),
    backTo('My checks', 'all steps'),
  ];

  const [otherLanguage, hello] = language === 'en' ? ['Français', 'Bonjour'] : ['English', 'Hello'];
  const youSaid = t('where.youSaid', { label: noCard.label[language] });
  const oneCheck = [
    view('Check detail', t('check.breast'), WHERE),
    view('Step', route('breast-centre').name[language], OUTCOME),
    view('Cost and sources', t('where.moreFacts'), t('where.cost')),
    view('Script in the other language', radio(otherLanguage), hello),
    step('Copy the script', whole('handOff.copy'), t('handOff.copied')),
    view('Read aloud', t('script.readAloud'), t(`script.in.${language}`)),
    backTo('the step', 'reading aloud'),
    view('Interpreter', t('step.interpreter.title'), t('step.interpreter.hint')),
    fill(t('step.interpreter.language'), 'Tagalog'),
    step('Save an interpreter', SAVE, OUTCOME, 'Tagalog'),
    view('Save a wait', t('step.outcomes.letter'), t('step.ourDay'), partOf('step.noted.wait')),
    view('Check detail with a wait', BACK, WHERE),
    view('Save that the letter came', t('step.came.letter'), centres),
    view('Centres', centres, t('centres.sort')),
    view('Step at one place', t('nearby.whatToSay'), OUTCOME),
    view('Save no luck at one place', noLuck, t('centres.sort'), t('where.tryAnotherPlace')),
    step('Step at another place', t('nearby.whatToSay'), OUTCOME),
    view('Booking', booked, t('booking.title')),
    view('Booking error', SAVE, t('booking.notADate')),
    fill(t('booking.day'), `${year + 1}-02-01`),
    view('Save a booking', SAVE, t('checks.addToCalendar')),
    view('Calendar', t('checks.addToCalendar'), t('calendar.lead')),
    step('Back to the appointment', BACK, t('booking.yours')),
    step('Back to the centres', BACK, t('centres.sort')),
    view('Check detail with an appointment', BACK, WHERE),
    view('Which cancer', t('where.family.which'), t('details.relativesHad.why')),
    step('Tick a cancer', tick(t('cancers.lung.name'))),
    step('Tick a second cancer', tick(t('cancers.ovarian.name'))),
    view('Save the cancers, to an assessment', SAVE, t('verdict.tell')),
    view('A call for several checks', route('gap').name[language], OUTCOME),
    view('A local name', RegExp(`^GAP.*${t('step.termMeaning')}`), t('common.close')),
    step('Close a local name', CLOSE, gone(t('common.close'))),
    backTo('the check', 'a step'),
    view('Nearby', t('where.nearby'), t('nearby.query')),
    fill(t('nearby.query'), 'H2X 1Y4'),
    view('Search for places', whole('nearby.search'), t('nearby.directions')),
    backTo('the check', 'places'),
    ...CHECK_PAGES.flatMap(([part, name, text]) => [
      view(name, t(`test.parts.${part}`), t(text)),
      backTo('the check', name),
    ]),
    view('Exceptions', t('where.exceptions'), t('where.noException')),
    view('Confirm an exception', exactly(noCard.label[language]), noCard.effect[language]),
    view('Save an exception', t('where.confirmException'), youSaid),
    step('Undo an exception', `${t('common.undo')}, ${noCard.label[language]}`, gone(youSaid)),
    backTo('My checks', 'a check'),
  ];

  const colonoscopy = language === 'en' ? /^Colonoscopy/ : /^Coloscopie/;
  const recording = [
    view('A check that is booked online', t('check.colorectal'), WHERE),
    step('Step on a site', route('clic-sante').name[language], OUTCOME),
    step('Which checks had no luck', noLuck, t('step.whichChecks')),
    view('Save no luck, to the next route', SAVE, t('script.title')),
    view('Check detail after no luck', BACK, t('where.tryNext')),
    view('Record', t('record.add'), t('record.date')),
    view('Record errors', SAVE, t('record.notADate')),
    step('Choose a year', radio(String(year - 3)), t('record.addMonth')),
    step('Add the month', t('record.addMonth'), t('record.noMonth')),
    view('Months and a return date', t('record.return.add'), t('record.return.hint')),
    view('A date to come back', radio(t('record.return.date')), String(year + 2)),
    step('No return date', t('record.return.remove'), t('record.return.add')),
    step('Choose today', radio(t('record.today'))),
    step('Choose an unknown test', radio(whole('answers.unsure'))),
    step('Choose an abnormal result', radio(t('record.results.abnormal.label'))),
    view('Leave without saving', BACK, t('common.discard.title')),
    step('Stay in the form', CANCEL, gone(t('common.discard.title'))),
    view('Save an abnormal result', SAVE, t('chips.follow_up')),
    view('What they decided', t('verdict.tell'), t('verdict.why')),
    view('What they decided, unanswered', SAVE, t('problems.unanswered')),
    backTo('the check', 'a verdict'),
    step('A second record', t('record.add'), t('record.date')),
    step('Choose this year', radio(String(year))),
    step('Choose a test', radio(colonoscopy)),
    step('Choose no result yet', radio(t('record.results.pending.label'))),
    view('Which came first', SAVE, t('record.order.text')),
    step('Choose which came first', radio(RegExp(t('record.results.pending.short')))),
    view('Save an awaited result', t('common.continue'), t('record.addResult'), WHERE),
    view('Add a result', t('record.addResult'), t('record.result')),
    backTo('the check', 'a result'),
    view('My checks with a follow-up and a booking', BACK, HOME),
    view('Summary', whole('checks.summary'), t('summary.sections.risks')),
    backTo('My checks', 'the summary'),
  ];

  const cutDown = tick(t('details.smoking.cutDown'));
  const alberta = contentOf('ca-ab', 'jurisdiction').guidanceName[language];
  const tabs = [
    view('Sources', tab('Sources'), partOf('sources.lead')),
    view('Place picker', t('sources.others'), t('region.search')),
    view('Other sources', radio('Alberta'), alberta),
    step('Back to Sources', BACK, t('sources.credits')),
    view('Settings', tab('Settings'), SETTINGS),
    view('Edit an answer', t('questions.everSmoked.short'), t('questions.everSmoked.why')),
    step('Save an unchanged answer', SAVE, SETTINGS),
    view('Edit region', RegExp(`^${t('region.short')}`), t('region.why')),
    backTo('Settings', 'the region'),
    view('Smoking', RegExp(`^${t('details.smoking.short')}`), t('details.smoking.why')),
    step('Tick cutting down', cutDown, t('details.smoking.heavyYears')),
    view('Smoking errors', SAVE, t('details.smoking.problems.notYears')),
    step('Untick cutting down', cutDown, gone(t('details.smoking.heavyYears'))),
    backTo('Settings', 'smoking'),
    step('Edit the cancers', t('details.relativesHad.short'), t('details.relativesHad.why')),
    step('Tick a third cancer', tick(t('cancers.breast.name'))),
    view('Save the cancers, to the relatives', SAVE, t('details.relatives.unusual')),
    view('Relatives errors', SAVE, t('details.relatives.notAnAge')),
    step('Choose two relatives', radio(t('details.relatives.counts.2'))),
    step('Tick an unknown age', tick(t('details.relatives.ageUnknown'))),
    step('Choose nothing unusual', radio(t('details.relatives.notUnusual'))),
    step('Save the relatives', SAVE, SETTINGS),
    view('All past tests', t('record.allHistory'), t('record.results.abnormal.short')),
    view('Change a record', t('record.results.abnormal.short'), t('record.edit')),
    view('Ask to delete a record', t('record.delete'), t('record.deleteText')),
    view('Delete a record', whole('common.delete'), t('record.deleted'), t('record.allHistory')),
    backTo('Settings', 'past tests'),
    view('Backup', t('settings.backUp'), t('backup.why')),
    backTo('Settings', 'Backup'),
    view('Restore', t('app.restore'), t('backup.restore.safe')),
    backTo('Settings', 'Restore'),
    view('About', t('about.title'), t('about.limits')),
    backTo('Settings', 'About'),
    view('Ask to delete everything', t('settings.deleteAll'), t('settings.deleteTitle')),
    view('Delete everything, to Welcome', t('settings.deleteYes'), t('app.pitch')),
  ];

  return [...onboarding, ...severalChecks, ...oneCheck, ...recording, ...tabs];
}

/** Takes one step, until its texts show. `press` works the control, with a click unless it is given. */
export async function take(page, { tap, role, fill, value, shows }, press = (it) => it.click()) {
  if (fill) return page.getByLabel(fill, { exact: true }).filter({ visible: true }).fill(value);
  await readyToTap(control(page, tap, role));
  await press(control(page, tap, role));
  for (const text of shows) await shown(page, text).waitFor();
}

/** A press with no place, as from a screen reader. It is never a double tap, so nothing waits. */
export const activate = (target) => target.dispatchEvent('click');
