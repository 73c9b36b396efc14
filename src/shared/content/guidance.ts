import type { Language } from '../i18n/languages';
import type { Check } from './schemas/check';
import type { Areas, Jurisdiction, Nearby } from './schemas/jurisdiction';
import type { AccessRoute, Order, Scripts, Waits } from './schemas/routes';
import type { Publisher, Rule, Source } from './schemas/rules';

/** One jurisdiction in one language, as `npm run generate` writes it. */
export type Pack = Jurisdiction & {
  rules: Rule[];
  publishers: Publisher[];
  sources: Source[];
  routes: AccessRoute[];
  orders: Order[];
  scripts: Scripts;
  waits: Waits;
  areas: Areas | null;
  nearby: Nearby;
  /** By check, the fields that differ here from the shared ones. */
  checkFields: Record<string, Partial<Check>>;
};

/** Enough of a jurisdiction to choose it without loading it. */
export type Listing = Pick<
  Pack,
  'id' | 'name' | 'guidanceName' | 'country' | 'partName' | 'otherNames' | 'offered'
>;

/** What every jurisdiction shares, in one language. */
export type Common = {
  jurisdictions: Listing[];
  checks: Check[];
  routes: AccessRoute[];
  scripts: Scripts;
  waits: Waits;
};

/** All the content for one person. */
export type Guidance = Pack & { language: Language; checks: Check[] };

export const guidanceOf = (pack: Pack, common: Common, language: Language): Guidance => ({
  ...pack,
  language,
  checks: common.checks.map((check) => ({ ...check, ...pack.checkFields[check.id] })),
  routes: [...pack.routes, ...common.routes],
  waits: [...pack.waits, ...common.waits],
  scripts: Object.fromEntries(
    Object.entries(pack.scripts).map(([part, own]) => [
      part,
      [...own, ...common.scripts[part as keyof Scripts]],
    ]),
  ) as Scripts,
});
