import { version } from '../../package.json';
import type { BuildInfo } from '../../src/shared/content/schemas/generated';
import { ministryList, writeGenerated } from '../generated';
import { countsEndpoint } from './endpoint';
import { generateGuidance } from './guidance';
import { generatePlaces } from './places';

const build: BuildInfo = {
  appVersion: version,
  countsEndpoint: countsEndpoint(process.env.COUNTS_ENDPOINT),
  ministryListOn: ministryList.read()?.updatedOn ?? null,
};

writeGenerated('build.json', build);
generateGuidance();
generatePlaces();
