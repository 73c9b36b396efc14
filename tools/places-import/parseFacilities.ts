import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import type { LocatedPlace, Site } from '../../src/shared/content/schemas/places';
import { toDay } from '../../src/shared/dates/days';
import { spaced } from '../../src/shared/places/postalCode';
import { fold } from '../../src/shared/wording/fold';
import type { MinistryList } from '../generated';
import { sameBuilding } from './sameSite';
import { findHeading, postalCodeOf, readTable, refuse, type Row } from './table';

dayjs.extend(customParseFormat);

const COLUMNS = [
  'INSTAL_NOM',
  'RSS_CODE',
  'ADRESSE',
  'CODE_POSTA',
  'MUN_NOM',
  'LONGITUDE',
  'LATITUDE',
  'CLSC',
  'DATE_MAJ',
] as const;
type Column = (typeof COLUMNS)[number];
type Facility = Row<Column>;

export const FACILITY_LIST = "the ministry's list of facilities";
export const isFacilityList = (text: string) => findHeading(text, COLUMNS) !== undefined;

const NORTHERN_REGIONS = ['17', '18'];

function regionOf(row: Facility): string {
  const code = Number(row.RSS_CODE);
  if (!Number.isInteger(code) || code < 1 || code > 18) refuse(row, 'RSS_CODE', '01 to 18');
  return String(code).padStart(2, '0');
}

/** The CLSC flag alone also takes in birth centres and youth sites, so the name must agree. */
function isClinic(row: Facility): boolean {
  const flag = fold(row.CLSC);
  if (flag !== 'oui' && flag !== 'non') refuse(row, 'CLSC', 'Oui or Non');
  const name = fold(row.INSTAL_NOM);
  return (
    flag === 'oui' &&
    (/clsc|centremultiservices/.test(name) ||
      (NORTHERN_REGIONS.includes(regionOf(row)) && /^(dispensaire|cmc|centredesante)/.test(name)))
  );
}

function degrees(row: Facility, column: Column, min: number, max: number): number {
  const value = Number(row[column].replace(',', '.').replace('−', '-'));
  if (!(value >= min && value <= max))
    refuse(row, column, `a position in Quebec, ${min} to ${max},`);
  return Number(value.toFixed(4));
}

const DATE_SPELLINGS = ['YYYY-M-D', 'D-M-YYYY', 'M-D-YYYY', 'D-MMM-YYYY', 'MMM-D-YYYY'];

/** A spreadsheet respells the date. One that could be read two ways is refused. */
function dayOf(row: Facility): string {
  const parts = row.DATE_MAJ.match(/\d+|[a-z]{3,}/gi)?.slice(0, 3) ?? [];
  const text = parts.map((part) => part.replace(/^0/, '')).join('-');
  const [day, other] = new Set(
    DATE_SPELLINGS.map((spelling) => dayjs(text, spelling, true))
      .filter((date) => date.isValid())
      .map((date) => toDay(date.toDate())),
  );
  return day && !other
    ? day
    : refuse(row, 'DATE_MAJ', 'a date with the year first, as 2026-03-23,');
}

const ACRONYM = /^(clsc|chsld|cmc|gmf|gmfu)$/;
const SMALL_WORD = /^(à|au|aux|d|de|des|du|en|et|l|la|le|les|pour|sur)$/;

/** The list is in capitals, which are slow to read and which screen readers spell out. */
const readable = (name: string): string =>
  name.toLowerCase().replace(/\p{L}+/gu, (word, at: number) => {
    if (ACRONYM.test(word)) return word.toUpperCase();
    return at > 0 && SMALL_WORD.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });

const toPlace = (row: Facility): LocatedPlace => ({
  name: readable(row.INSTAL_NOM),
  kind: 'clsc',
  address: row.ADRESSE || refuse(row, 'ADRESSE', 'an address'),
  city: row.MUN_NOM || refuse(row, 'MUN_NOM', 'a town'),
  postalCode: spaced(postalCodeOf(row, 'CODE_POSTA')) || undefined,
  area: regionOf(row),
  lat: degrees(row, 'LATITUDE', 44, 63),
  lon: degrees(row, 'LONGITUDE', -80, -57),
});

function houses(row: Facility, site: Site): boolean {
  const { INSTAL_NOM: name, ADRESSE: address, MUN_NOM: city } = row;
  return sameBuilding(site, { name, address, city, area: row.RSS_CODE.padStart(2, '0') });
}

/**
 * The CLSCs in the health ministry's list of facilities ("Fichiers cartographiques M02"), and the
 * hospitals and other buildings that house a `committed` site.
 */
export function parseFacilities(text: string, committed: Site[] = []): MinistryList {
  const rows = readTable(text, COLUMNS, FACILITY_LIST);
  const clinics = rows.filter(isClinic);
  const buildings = rows
    .filter((row) => !isClinic(row) && committed.some((site) => houses(row, site)))
    .map((row): LocatedPlace => ({ ...toPlace(row), onlyLocates: true }));
  const updatedOn = clinics.map(dayOf).sort().at(-1);
  if (!updatedOn) throw new Error('it lists no CLSC');
  const places = new Map(
    [...clinics.map(toPlace), ...buildings].map((place) => [JSON.stringify(place), place]),
  );
  return { updatedOn, places: [...places.values()] };
}
