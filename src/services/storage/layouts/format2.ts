import { damageIn, type Lines, type Opened } from './lines';

const NAMES = /^(settings|profile|draft|progress|aside|record|check\/.+)$/;
const CHECK = 'check/';

/** Format 2's entries are `[name, item]`, with one for each record and each check's progress. */
export function openFormat2({ entries, damaged }: Lines): Opened {
  const all = (wanted: string) => entries.filter(([name]) => name === wanted).map(([, it]) => it);
  const checks = entries
    .filter(([name]) => String(name).startsWith(CHECK))
    .map(([name, check]) => [String(name).slice(CHECK.length), check]);
  const [progress = { exceptions: [], skipped: [], newGuidance: null }] = all('progress');
  const strays = entries.filter(([name]) => !NAMES.test(String(name)));
  return {
    document: {
      settings: all('settings')[0],
      profile: all('profile')[0],
      draft: all('draft')[0],
      progress: { ...(progress as object), checks: Object.fromEntries(checks) },
      records: all('record'),
      aside: all('aside'),
    },
    damaged: [...damaged, ...strays.map((entry) => damageIn(JSON.stringify(entry)))],
  };
}
