import breast from '../../src/shared/content/data/checks/breast.json';
import cervix from '../../src/shared/content/data/checks/cervix.json';
import quebec from '../../src/shared/content/data/jurisdictions/quebec/areas.json';
import answers from '../../src/shared/i18n/strings/fr/answers.json';
import areas from '../../src/shared/i18n/strings/fr/areas.json';
import backup from '../../src/shared/i18n/strings/fr/backup.json';
import calendar from '../../src/shared/i18n/strings/fr/calendar.json';
import booking from '../../src/shared/i18n/strings/fr/booking.json';
import checks from '../../src/shared/i18n/strings/fr/checks.json';
import common from '../../src/shared/i18n/strings/fr/common.json';
import handOff from '../../src/shared/i18n/strings/fr/handOff.json';
import questions from '../../src/shared/i18n/strings/fr/questions.json';
import record from '../../src/shared/i18n/strings/fr/record.json';
import script from '../../src/shared/i18n/strings/fr/script.json';
import settings from '../../src/shared/i18n/strings/fr/settings.json';
import step from '../../src/shared/i18n/strings/fr/step.json';
import summary from '../../src/shared/i18n/strings/fr/summary.json';
import tabs from '../../src/shared/i18n/strings/fr/tabs.json';
import { expectIn, handedOver, shown, tap, texts, type, until } from './host';

const ANSWERS = [
  ['hasBreasts', 'yes'],
  ['hasCervix', 'yes'],
  ['hasProstate', 'no'],
  ['everSmoked', 'no'],
  ['familyCancer', 'no'],
  ['hasFamilyDoctor', 'no'],
] as const;

const laval = quebec.list.find(({ name }) => name === 'Laval');
const lavalLine = String(laval?.lines.breastCentre?.[0]?.phone);

async function answerTheQuestions() {
  await tap(common.continue);
  await tap(quebec.label.fr);
  await type(areas.search, 'Laval');
  await tap('Laval', 'radio');
  await tap(common.next);
  await type(questions.age.label, '52');
  for (const [question, answer] of ANSWERS) {
    await tap(common.next);
    await shown(questions[question].title);
    await tap(answers[answer], 'radio');
  }
  await tap(questions.finish);
}

async function callWithTheScript() {
  await tap(breast.name.fr);
  await tap(script.readAloud);
  await shown(script.ifTheySay);
  for (const words of ['Bonjour', '52', 'mammographie']) expectIn(texts().join(' '), words);
  await tap(handOff.call);
  const dialled = await until('the dialler', () => handedOver.links[0]);
  expectIn(dialled, 'tel:');
  expectIn(dialled.replace(/\D/g, ''), lavalLine.replace(/\D/g, ''));
  await tap(common.back);
  await tap(common.back);
}

async function shareTheSummary() {
  await tap(checks.summary);
  await shown(summary.sections.checks);
  await tap(summary.share);
  const text = await until('the share sheet', () => handedOver.sharedTexts[0]);
  for (const words of [summary.pageTitle, breast.shortName.fr, '52']) expectIn(text, words);
  await tap(common.back);
}

async function addAReminder() {
  const year = new Date().getFullYear();
  await tap(breast.name.fr);
  await tap(record.add);
  await tap(String(year), 'radio');
  await tap(record.results.normal.label, 'radio');
  await tap(common.save);
  await tap(checks.addToCalendar);
  await tap(calendar.add);
  const event = await until('the calendar', () => handedOver.events[0]);
  for (const words of [calendar.titles.due.plain, `en ${year + 2}`]) expectIn(event, words);
  await tap(common.done);
  await tap(common.back);
}

async function saveABackup() {
  await tap(tabs.Settings, 'tab');
  await tap(settings.backUp);
  await tap(backup.save);
  await shown(backup.saved);
  const { name, text } = await until('the saved file', () => handedOver.savedFiles[0]);
  await shown(name);
  const profile = JSON.stringify(JSON.parse(text).data.people[0].profile);
  for (const part of ['"age":52', '"hasCervix":"yes"', `"area":"${laval?.code}"`])
    expectIn(profile, part);
}

/** The form reads a number with a library that nothing before it has loaded. */
async function typeAPhoneNumber() {
  await tap(common.back);
  await tap(tabs.MyChecks, 'tab');
  await tap(cervix.name.fr);
  await tap('Clic Santé');
  await tap(step.outcomes.booked);
  await type(booking.phone, '911-CLINIC');
  await tap(common.save);
  await shown(booking.notAPhone);
  await type(booking.phone, '514\u2011555\u20110142, poste 234');
  await until('the number to be accepted', () => !texts().includes(booking.notAPhone));
}

/** A woman of 52 in Laval with no family doctor, on a phone in Canadian French. */
export default async function journey() {
  await answerTheQuestions();
  await callWithTheScript();
  await shareTheSummary();
  await addAReminder();
  await saveABackup();
  await typeAPhoneNumber();
}
