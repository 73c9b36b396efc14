import { control, shown, wordsIn } from './app.mjs';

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
 * text `shows` is on screen. `screen` names a view that has not been seen before.
 */
export function tour(language) {
  const t = wordsIn(language);
  const next = t('common.next');
  const back = (shows) => ({ tap: t('common.back'), shows });
  const radio = (tap, more) => ({ tap, role: 'radio', ...more });
  const tab = (name, shows) => ({ tap: t(`tabs.${name}`), role: 'tab', shows, screen: name });
  const where = t('where.title');
  const home = t('checks.banner');

  const onboarding = [
    { tap: t('common.continue'), shows: t('region.title'), screen: 'Region' },
    radio(t('region.international'), { shows: t('region.country') }),
    { tap: t('region.country'), shows: t('region.searchCountries'), screen: 'Country picker' },
    { tap: t('common.close') },
    radio(t('region.quebecHint'), { shows: t('region.healthRegionWhy') }),
    { tap: t('region.healthRegionOptional'), shows: 'Estrie', screen: 'Health region picker' },
    radio('Montréal'),
    { tap: next, shows: t('questions.age.title'), screen: 'Age' },
    { fill: t('questions.age.label'), value: '130', screen: 'Age error' },
    { fill: t('questions.age.label'), value: '60' },
    ...QUESTIONS.flatMap((question) => [
      { tap: next, shows: t(`questions.${question}.title`), screen: question },
      radio(new RegExp(`^${t(question === 'hasFamilyDoctor' ? 'answers.no' : 'answers.yes')}$`)),
    ]),
    { tap: t('questions.finish'), shows: home, screen: 'My checks' },
  ];

  const whereToGo = [
    { tap: t('check.breast'), shows: where, screen: 'Check detail' },
    radio(language === 'en' ? 'Français' : 'English', { screen: 'Script in the other language' }),
    { tap: t('handOff.copy'), shows: t('handOff.copied') },
    { tap: t('script.readAloud'), shows: t('script.readAloud'), screen: 'Read aloud' },
    back(where),
    radio(t('answers.yes'), { shows: t('where.chooseCentre') }),
    { tap: t('where.chooseCentre'), shows: 'Radiologi', screen: 'Centres' },
    back(where),
    { tap: t('where.noLuck'), shows: t('where.tryNext'), screen: 'Next route' },
    { tap: '(GAP)', shows: t('where.callBack'), screen: 'Opened route' },
    { tap: t('where.booked'), shows: t('booking.title'), screen: 'Booking' },
    { fill: t('booking.date'), value: '2028-02-01' },
    { tap: t('common.save'), shows: t('booking.noAlert'), screen: 'Booked' },
    { tap: t('nearby.open'), shows: t('nearby.query'), screen: 'Nearby' },
    { fill: t('nearby.query'), value: 'H2X 1Y4' },
    { tap: new RegExp(`^${t('nearby.search')}$`), shows: t('nearby.directions'), screen: 'Places' },
    back(where),
    back(home),
    { tap: t('check.lung'), shows: where, screen: 'Lung' },
    { tap: t('where.noRamq'), shows: t('where.hasRamq'), screen: 'No RAMQ card' },
    { tap: t('where.hasRamq'), shows: t('where.noRamq') },
    back(home),
  ];

  const recording = [
    { tap: t('check.colorectal'), shows: where, screen: 'Online booking' },
    { tap: t('record.add'), shows: t('record.which'), screen: 'Record' },
    { tap: t('common.save'), shows: t('record.noTest'), screen: 'Record errors' },
    radio(t('record.today')),
    radio(t('tests.fit')),
    { tap: t('record.followUp'), role: 'checkbox' },
    { tap: t('common.save'), shows: t('chips.follow_up'), screen: 'Follow-up' },
    { ...back(home), screen: 'My checks with a follow-up and a booking' },
  ];

  const tabs = [
    tab('Sources', t('sources.lead')),
    tab('Settings', t('settings.answers')),
    { tap: t('questions.everSmoked.short'), shows: t('questions.everSmoked.why'), screen: 'Edit' },
    { tap: t('common.save'), shows: t('settings.answers') },
    { tap: t('region.quebec'), shows: t('region.why'), screen: 'Edit region' },
    back(t('settings.answers')),
    { tap: t('about.title'), shows: t('about.limits'), screen: 'About' },
    back(t('settings.answers')),
    { tap: t('settings.deleteAll'), shows: t('settings.deleteText'), screen: 'Delete' },
    { tap: t('settings.deleteYes'), shows: t('app.pitch'), screen: 'Welcome' },
  ];

  return [...onboarding, ...whereToGo, ...recording, ...tabs];
}

/** Takes one step. `press` works the control, with a click unless it is given. */
export async function take(page, { tap, role, fill, value, shows }, press = (it) => it.click()) {
  if (fill) await page.getByLabel(fill, { exact: true }).filter({ visible: true }).fill(value);
  else await press(control(page, tap, role));
  if (shows) await shown(page, shows).waitFor();
}
