import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { Common, Pack } from '../../src/shared/content/guidance';
import { CheckChangesSchema, CheckSchema } from '../../src/shared/content/schemas/check';
import {
  AreasSchema,
  JurisdictionSchema,
  NearbySchema,
  type Terms,
} from '../../src/shared/content/schemas/jurisdiction';
import {
  CommonOrdersSchema,
  PackOrdersSchema,
  RoutesSchema,
  ScriptsSchema,
  WaitsSchema,
} from '../../src/shared/content/schemas/routes';
import { RulesSchema, SourcesSchema } from '../../src/shared/content/schemas/rules';
import type { Language } from '../../src/shared/i18n/languages';
import { contentFolder } from '../generated';
import { changedFields, faultsOfChanges } from './checkChanges';
import { faultsOfOrders, ordersOf } from './orders';
import { brokenReferences } from './references';
import { routesOver, WrittenRoutes } from './routes';
import { inTerms, rewordedFields } from './terms';

function refuse(faults: string[]): void {
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

/** Reads the content in one language. Throws, naming each fault, unless all of it is sound. */
export function readContent(language: Language, folder = contentFolder, only?: string[]) {
  /** A file that is not there counts as `missing`, where that is given. */
  function read<T extends v.GenericSchema>(
    name: string,
    schema: T,
    missing?: unknown,
    terms?: Terms,
  ) {
    const file = path.join(folder, name);
    if (missing === undefined && !existsSync(file)) throw new Error(`${name} is missing.`);
    const parsed = existsSync(file)
      ? v.safeParse(
          v.pipe(v.string(), v.parseJson({ reviver: terms && inTerms(terms) }), schema),
          readFileSync(file, 'utf8'),
          {
            lang: language,
          },
        )
      : v.safeParse(schema, missing);
    if (parsed.success) return parsed.output as v.InferOutput<T>;
    const faults = parsed.issues.map((it) => `${name}: ${v.getDotPath(it) ?? ''} ${it.message}`);
    throw new Error(faults.join('\n'));
  }

  const list = (name: string) =>
    readdirSync(path.join(folder, name)).filter((entry) => !entry.startsWith('.'));

  const readCheck = (id: string, terms?: Terms) => ({
    id,
    ...read(`checks/${id}.json`, CheckSchema, undefined, terms),
  });
  const checks = list('checks')
    .map((name) => readCheck(path.parse(name).name))
    .sort((a, b) => a.position - b.position);

  function readCheckFields(own: string, terms: Terms): Pack['checkFields'] {
    const names = existsSync(path.join(folder, own)) ? list(own) : [];
    const strays = names.filter((name) => !checks.some(({ id }) => `${id}.json` === name));
    refuse(strays.map((name) => `${own}/${name}: there is no such check`));
    const hasTerms = Object.keys({ ...terms.en, ...terms.fr }).length > 0;
    return Object.fromEntries(
      checks.flatMap((shared) => {
        const file = `${own}/${shared.id}.json`;
        const check = hasTerms ? readCheck(shared.id, terms) : shared;
        const changes = read(file, CheckChangesSchema, {});
        refuse(faultsOfChanges(check, changes).map((fault) => `${file}: ${fault}`));
        const fields = { ...rewordedFields(shared, check), ...changedFields(check, changes) };
        return Object.keys(fields).length > 0 ? [[check.id, fields]] : [];
      }),
    );
  }

  const commonOrders = read('common/orders.json', CommonOrdersSchema);
  const PackRoutesSchema = routesOver(read('common/routes.json', WrittenRoutes));

  function readOrders(file: string): Pack['orders'] {
    const written = read(file, PackOrdersSchema);
    refuse(faultsOfOrders(written, commonOrders).map((fault) => `${file}: ${fault}`));
    return ordersOf(written, commonOrders);
  }

  function readPack(id: string): Pack {
    const file = (name: string) => `jurisdictions/${id}/${name}.json`;
    const jurisdiction = read(file('jurisdiction'), JurisdictionSchema);
    const pack = {
      id,
      ...jurisdiction,
      rules: read(file('rules'), RulesSchema),
      ...read(file('sources'), SourcesSchema),
      routes: read(file('routes'), PackRoutesSchema),
      orders: readOrders(file('orders')),
      scripts: read(file('scripts'), ScriptsSchema, {}),
      waits: read(file('waits'), WaitsSchema, []),
      areas: read(file('areas'), v.nullable(AreasSchema), null),
      nearby: read(file('nearby'), NearbySchema, {}),
      checkFields: readCheckFields(`jurisdictions/${id}/checks`, jurisdiction.usage.terms),
    };
    return pack.fallsBackOn ? withFallback(pack, readPack(pack.fallsBackOn)) : pack;
  }

  const packs = (only ?? list('jurisdictions')).map(readPack);
  const common: Common = {
    jurisdictions: packs.map(
      ({ id, name, guidanceName, country, partName, otherNames, offered }) => {
        return { id, name, guidanceName, country, partName, otherNames, offered };
      },
    ),
    checks,
    waits: read('common/waits.json', WaitsSchema),
    routes: read('common/routes.json', RoutesSchema),
    scripts: read('common/scripts.json', ScriptsSchema),
  };

  refuse(brokenReferences(common, packs));
  return { common, packs };
}

/** Takes the other jurisdiction's rules for each check that has none here, its cited sources and its quit line. */
function withFallback(pack: Pack, other: Pack): Pack {
  const lacking = <T extends { id: string }>(own: T[], theirs: T[], ids: string[]) => [
    ...own,
    ...theirs.filter(({ id }) => ids.includes(id) && !own.some((item) => item.id === id)),
  ];
  const borrowed = other.rules
    .filter(({ checkId }) => !pack.rules.some((rule) => rule.checkId === checkId))
    // Whether invitations are sent is the programme's own affair.
    .map(({ invited, ...rule }) => rule);
  const rules = [...pack.rules, ...borrowed];
  const cited = rules.flatMap(({ sourceId, alsoSee = [] }) => [sourceId, ...alsoSee]);
  const sources = lacking(pack.sources, other.sources, cited);
  const publisherIds = sources.map(({ publisherId }) => publisherId);
  return {
    ...pack,
    quitLine: pack.quitLine ?? other.quitLine,
    rules,
    sources,
    publishers: lacking(pack.publishers, other.publishers, publisherIds),
  };
}
