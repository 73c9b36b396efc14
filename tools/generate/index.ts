import { version } from '../../package.json';
import { places } from '../../src/shared/content/places';
import type { BuildInfo } from '../../src/shared/content/schemas/generated';
import { liveChecks, ministryList, writeGenerated } from '../generated';
import { buildDirectory } from './directory';
import { countsEndpoint } from './endpoint';

const imported = ministryList.read();
const build: BuildInfo = {
  appVersion: version,
  countsEndpoint: countsEndpoint(process.env.COUNTS_ENDPOINT),
  ministryListOn: imported?.updatedOn ?? null,
};

writeGenerated('build.json', build);
writeGenerated('directory.json', buildDirectory(places, imported?.places ?? []));
liveChecks.write(liveChecks.read());
