import { formatDate } from '../../src/shared/dates/format';
import { pack } from '../../src/shared/places';
import { LANGUAGES } from '../../src/shared/i18n/languages';
import { ministryList, municipalList, writeGenerated, writeLoaders } from '../generated';
import { buildDirectory } from './directory';
import { readPlacesFiles } from './placesFiles';

/** Writes a directory for each jurisdiction with a `places.json`, their loaders and their credits. */
export function generatePlaces(): void {
  const loaders: Record<string, string> = {};
  const credits: Record<string, Record<string, string[]>> = {};
  for (const [id, file] of readPlacesFiles()) {
    const { importCredit, municipalCredit } = file;
    const list = importCredit ? ministryList.read() : null;
    const villages = municipalCredit ? municipalList.read() : [];
    loaders[id] = `places/${id}.json`;
    writeGenerated(loaders[id], pack(buildDirectory(file, list?.places ?? [], villages)));
    credits[id] = Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        [
          ...(list && importCredit
            ? [importCredit[language].replace('{{date}}', formatDate(list.updatedOn, language))]
            : []),
          ...(villages.length && municipalCredit ? [municipalCredit[language]] : []),
          ...file.credits.map((credit) => credit[language]),
        ],
      ]),
    );
  }
  writeLoaders('directories', loaders);
  writeGenerated('place-credits.json', credits);
}
