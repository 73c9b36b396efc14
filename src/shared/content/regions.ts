import type { Profile } from '../stored/schemas';
import regionFile from './data/regions.json';
import type { HealthRegion } from './schemas/routes';

export const healthRegions = regionFile.regions as HealthRegion[];

export const healthRegionByCode = (code: string | null | undefined): HealthRegion | undefined =>
  healthRegions.find((region) => region.code === code);

export const healthRegionOf = ({ region, healthRegion }: Profile): HealthRegion | undefined =>
  region === 'quebec' ? healthRegionByCode(healthRegion) : undefined;
