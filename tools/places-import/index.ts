import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf, runCommand } from '../command';
import { readPlacesFiles } from '../generate/placesFiles';
import { ministryList, municipalList } from '../generated';
import { readUpTo } from '../readUpTo';
import { refuseIfCutShort, refuseIfFewMunicipalities } from './completeness';
import { FACILITY_LIST, isFacilityList, parseFacilities } from './parseFacilities';
import { isMunicipalList, MUNICIPAL_LIST, parseMunicipalities } from './parseMunicipalities';

const MAX_MEGABYTES = 20;
const TIMEOUT_MS = 60_000;

async function open(source: string): Promise<AsyncIterable<Uint8Array>> {
  // npm runs scripts from the project's root, and names the folder it was called from.
  if (!/^https?:\/\//i.test(source)) {
    return createReadStream(path.resolve(process.env.INIT_CWD ?? '.', source));
  }
  const response = await fetch(source, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return response.body as unknown as AsyncIterable<Uint8Array>;
}

async function readText(source: string): Promise<string> {
  const bytes = await readUpTo(MAX_MEGABYTES * 1e6, await open(source));
  if (!bytes) throw new Error(`it is larger than ${MAX_MEGABYTES} MB`);
  if (!isUtf8(bytes)) {
    throw new Error(
      'it is not UTF-8 text, as when Excel saves a plain "CSV" in Windows-1252. ' +
        'Save it as "CSV UTF-8", or download it again',
    );
  }
  return new TextDecoder().decode(bytes);
}

function importFacilities(text: string, partial = false): string {
  const committed = readPlacesFiles().flatMap(([, file]) => (file.importCredit ? file.places : []));
  const list = parseFacilities(text, committed);
  if (!partial) refuseIfCutShort(list.places, committed, ministryList.read()?.places.length);
  ministryList.write(list);
  const clinics = list.places.filter(({ onlyLocates }) => !onlyLocates);
  return `${clinics.length} CLSCs from the list of ${list.updatedOn}`;
}

function importMunicipalities(text: string, partial = false): string {
  const list = parseMunicipalities(text);
  if (!partial) refuseIfFewMunicipalities(list.length);
  municipalList.write(list);
  return `${list.length} towns and villages from ${MUNICIPAL_LIST}`;
}

function importerOf(text: string) {
  if (isFacilityList(text)) return importFacilities;
  if (isMunicipalList(text)) return importMunicipalities;
  throw new Error(`it has the columns of neither ${FACILITY_LIST} nor ${MUNICIPAL_LIST}`);
}

runCommand(async () => {
  const options = { partial: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [source, ...extra] = positionals;
  if (!source || extra.length)
    throw new Error('usage: npm run places:import -- [--partial] FILE_OR_URL');
  try {
    const text = await readText(source);
    console.log(`Imported ${importerOf(text)(text, values.partial)}.`);
    console.log('The next build bundles them.');
  } catch (error) {
    throw new Error(`cannot import ${source}: ${messageOf(error)}. The last import is unchanged.`);
  }
});
