import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { PlacesSchema, type PlacesFile } from '../../src/shared/content/schemas/places';
import { contentFolder } from '../generated';

/** The `places.json` of each jurisdiction that has one, by id. */
export function readPlacesFiles(): [id: string, file: PlacesFile][] {
  const folder = path.join(contentFolder, 'jurisdictions');
  return readdirSync(folder).flatMap((id) => {
    const file = path.join(folder, id, 'places.json');
    if (!existsSync(file)) return [];
    const parsed = v.safeParse(PlacesSchema, JSON.parse(readFileSync(file, 'utf8')));
    if (!parsed.success) throw new Error(`${id}/places.json:\n${v.summarize(parsed.issues)}`);
    return [[id, parsed.output]];
  });
}
