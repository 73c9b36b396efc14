import { checks } from '../../shared/content/guidelines';
import { healthRegions } from '../../shared/content/regions';
import { recordOf } from '../../shared/testing/people';
import { CHECK_IDS, LANGUAGES } from '../../shared/vocabulary';
import { callScript } from './callScript';
import { chooseRoutes } from './chooseRoutes';
import { journeyOf } from './journey';
import { inputFor } from './testing/inputs';

const PROVINCE_WIDE = ['811', '1-877-644-4545', '1-866-527-7383'];
const LUNG_OUTSIDE_TWO_REGIONS = '1-844-656-4312';
const NOT_IN_THE_NORTH = /\b(811|911|GAP|Clic Santé|Info-Santé)\b/;

const situations = (checkId) => {
  const record = (more) => [recordOf(checkId, checks[checkId].tests[0], '2020-03-01', more)];
  return [
    [{}, {}],
    [{}, { hasLetter: true, records: record() }],
    [{}, { records: record({ needsFollowUp: true }) }],
    [{}, { noRamq: true }],
    [{}, { exclusion: 'history' }],
    [{ age: 20 }, {}],
    [{ age: 22, familyCancer: 'unsure' }, {}],
    [{ age: 45, familyCancer: 'yes' }, {}],
    [{ age: 85 }, {}],
  ];
};

/** What is wrong with one person's routes: nothing, if all is well. */
function faults(input, language) {
  const { profile } = input;
  const inQuebec = profile.region === 'quebec';
  const region = healthRegions.find(({ code }) => code === profile.healthRegion);
  const ownNumbers = region
    ? Object.values(region.lines).flatMap((lines) => lines.map(({ phone }) => phone))
    : [LUNG_OUTSIDE_TWO_REGIONS];
  const allowed = inQuebec ? [...PROVINCE_WIDE, ...ownNumbers] : [];
  const routes = chooseRoutes({ ...input, language });
  const found = [];
  const demand = (holds, fault) => holds || found.push(fault);

  const first = journeyOf(routes, []).main;
  demand(first === routes[0], 'the first route is not the first step');
  demand(
    first.phone || first.url || first.mapSearch || (first.id === 'own-clinic' && first.takesScript),
    `${first.id} cannot be acted on`,
  );
  demand(first.cost && first.hours && first.ready && first.next, `${first.id} lacks a fact`);
  const keys = routes.map(({ key }) => key);
  demand(journeyOf(routes, keys).main.lastResort, 'a dead end');

  for (const route of routes) {
    const { id, phone, otherLines, source, lineLabel, takesScript } = route;
    for (const number of [phone ?? [], otherLines.map((line) => line.phone)].flat()) {
      demand(allowed.includes(number), `${id} gives ${number}`);
    }
    demand(!phone || (lineLabel && takesScript), `${id} has a number with no label or script`);
    demand(
      otherLines.every(({ label }) => label),
      `${id} has an unlabelled line`,
    );
    demand(inQuebec ? source?.startsWith('https://') : !route.url, `${id} has the wrong links`);

    const { sentences, replies } = takesScript
      ? callScript(input, id, language)
      : { sentences: [], replies: [] };
    const spoken = [...sentences, ...replies.map(({ youSay }) => youSay)].join(' ');
    const count = sentences.join(' ').match(/[.?](\s|$)/g)?.length;
    demand(!takesScript || count === 2 || count === 3, `${id} has ${count} sentences`);
    demand(!/[{}]|undefined|null/.test(spoken), `${id} has a blank: ${spoken}`);
    demand(!/check-?up|bilan/i.test(spoken), `${id} says check-up`);
    demand(!/\(e\)|je suis (?!admissible)/i.test(spoken), `${id} may assume a gender`);
    demand(
      !profile.hasFamilyDoctor || !/family doctor|médecin de famille/.test(spoken),
      `${id} denies having a doctor`,
    );
    if (region?.has811 === false) {
      const shown = JSON.stringify([route, spoken], (key, value) =>
        key === 'when' ? undefined : value,
      );
      demand(!NOT_IN_THE_NORTH.test(shown) && id !== 'gamf', `${id} is not offered in the north`);
    }
  }
  return found;
}

test.each([
  ...healthRegions.map(({ code }) => ({ healthRegion: code })),
  { healthRegion: null },
  { region: 'international' },
])('every check, doctor, language and situation in %j', (where) => {
  const found = CHECK_IDS.flatMap((checkId) =>
    situations(checkId).flatMap(([answers, more]) =>
      [true, false].flatMap((hasFamilyDoctor) =>
        LANGUAGES.flatMap((language) =>
          faults(inputFor(checkId, { ...where, ...answers, hasFamilyDoctor }, more), language).map(
            (fault) => `${checkId} ${JSON.stringify([answers, more])}: ${fault}`,
          ),
        ),
      ),
    ),
  );
  expect(found).toEqual([]);
});
