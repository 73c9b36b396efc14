import { pack, unpack } from '../directory';

/** The map is one line from south to north, and a position is a number of kilometres along it. */
export const at = (km) => (km === null ? null : { lat: 45 + km / 111.195, lon: -70 });

export const town = (name, area, km, more = {}) => ({
  ...{ name, area, position: at(km), rough: km === null, district: null, ruralCodes: null },
  ...more,
});

export const place = (city, area, km, more = {}) => ({
  ...{ name: `CLSC de ${city}`, kind: 'clsc', city, area, position: at(km), rough: false },
  ...{ district: null, address: null, phone: null, postalCode: null, neighbourhood: null },
  ...{ afterDialling: null, note: null, offers: null, borrowed: null },
  ...more,
});

export const prefix = (code, areas, km) => ({ code, areas, position: at(km), rough: false });

export const directoryOf = (contents) =>
  unpack(
    pack({
      ...{ language: 'fr', addressEndings: ['QC'], notes: {}, areaNames: {}, postalLetters: 'GH' },
      ...{ places: [], towns: [], postalCodes: [] },
      ...contents,
    }),
  );
