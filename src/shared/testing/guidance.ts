import index from '../content/generated/languages/en.json';
import { guidanceOf } from '../content/guidance';
import { buildPlan } from '../screening';
import { EVERYTHING, profileOf, TODAY } from './people';

/** From the generated index, so that a new jurisdiction joins every sweep. */
export const JURISDICTIONS = index.jurisdictions.map(({ id }) => id);

const generated = (name) => jest.requireActual(`../content/generated/${name}.json`);
const loaded = {};

/** What `loadGuidance` gives, but at once, so that tables of tests can be built from it. */
export const guidanceFor = (id, language = 'en') =>
  (loaded[`${id}.${language}`] ??= guidanceOf(
    generated(`packs/${id}.${language}`),
    generated(`languages/${language}`),
    language,
  ));

export const planOf = (profile, records = [], today = TODAY) =>
  buildPlan({ profile, records, today }, guidanceFor(profile.jurisdiction));

/** For someone whom every check concerns, unless the answers say otherwise. */
export const statusOf = (checkId, answers = {}, records = [], today = TODAY) =>
  planOf(profileOf({ ...EVERYTHING, ...answers }), records, today).statuses.find(
    (status) => status.checkId === checkId,
  );
