import type { Municipality } from '../../src/shared/content/schemas/places';
import { isRural } from '../../src/shared/places/postalCode';
import { fold, sortedByName } from '../../src/shared/wording/fold';
import { findHeading, postalCodeOf, readTable, refuse, type Row } from './table';

/** The others are never read: they name people. */
const COLUMNS = ['MUNNOM', 'MDES', 'MCODPOS', 'REGADM', 'DIVREC', 'MRC', 'MPOPUL'] as const;
type Entry = Row<(typeof COLUMNS)[number]>;

export const MUNICIPAL_LIST = 'the municipal directory';
export const isMunicipalList = (text: string) => findHeading(text, COLUMNS) !== undefined;

const CENTRE_DU_QUEBEC = 17;
const NORD_DU_QUEBEC = 10;

function regionOf(row: Entry): number {
  const code = Number(/\((\d+)\)$/.exec(row.REGADM)?.[1]);
  return code >= 1 && code <= 17 ? code : refuse(row, 'REGADM', 'a region, as "Estrie (05)",');
}

/** Centre-du-Québec is with the Mauricie, and Nunavik and the Cree territory stand apart. */
function healthRegionOf(row: Entry): string {
  const region = regionOf(row);
  if (region === CENTRE_DU_QUEBEC) return '04';
  if (region === NORD_DU_QUEBEC) {
    const kind = fold(row.MDES) || refuse(row, 'MDES', 'a kind of municipality');
    if (/^villagecri|categorieia$/.test(kind)) return '18';
    if (/^villagenordique|categoriei$|nonorganise/.test(kind)) return '17';
  }
  return String(region).padStart(2, '0');
}

const withoutCode = (name: string) => name.replace(/ ?\(\d+\)$/, '');

/** A reserve or a city is in no MRC. It goes with the MRC of its census division, or with that. */
function districtOf(row: Entry, rows: Entry[]): string | null {
  if (regionOf(row) === NORD_DU_QUEBEC) return null;
  if (row.MRC) return withoutCode(row.MRC);
  if (!row.DIVREC) return null;
  const [mrc = row.DIVREC, other] = new Set(
    rows.flatMap(({ DIVREC, MRC }) => (MRC && fold(DIVREC) === fold(row.DIVREC) ? [MRC] : [])),
  );
  return other ? null : withoutCode(mrc);
}

const isUninhabited = (row: Entry) => /^0([.,]0+)?$/.test(row.MPOPUL);

/** The inhabited places of the "Répertoire des municipalités", one for each name in a region. */
export function parseMunicipalities(text: string): Municipality[] {
  const rows = readTable(text, COLUMNS, MUNICIPAL_LIST);
  // A town and the township around it share a name, as do a northern village and its lands.
  const byName = new Map<string, [Entry, ...Entry[]]>();
  for (const row of rows) {
    const key = `${healthRegionOf(row)} ${fold(row.MUNNOM) || refuse(row, 'MUNNOM', 'a name')}`;
    byName.set(key, [row, ...(byName.get(key) ?? [])]);
  }
  const list = [...byName.values()]
    .filter((namesakes) => !namesakes.every(isUninhabited))
    .map((namesakes): Municipality => {
      const [district = null, other] = new Set(namesakes.map((row) => districtOf(row, rows)));
      const codes = new Set(namesakes.map((row) => postalCodeOf(row, 'MCODPOS')));
      return {
        // The directory writes a dash as two hyphens.
        name: namesakes[0].MUNNOM.replace(/--/g, '–'),
        area: healthRegionOf(namesakes[0]),
        district: other === undefined ? district : null,
        ruralCodes: [...codes].filter(isRural).sort(),
      };
    });
  if (list.length === 0) throw new Error('it lists no municipality');
  return sortedByName(list, ({ name, area }) => `${name} ${area}`);
}
