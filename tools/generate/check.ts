import { parseArgs } from 'node:util';
import { callScript, journeyOf, situationOf } from '../../src/shared/access';
import { guidanceOf, type Guidance } from '../../src/shared/content/guidance';
import { toDay } from '../../src/shared/dates';
import { buildPlan } from '../../src/shared/screening';
import { newPerson, newProfile } from '../../src/shared/stored';
import { LANGUAGES } from '../../src/shared/i18n/languages';
import { contentFolder } from '../generated';
import { readContent } from './content';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { show: { type: 'boolean' }, age: { type: 'string', default: '66' } },
});

/** Prints each check's first step and script for someone whom every check concerns. */
function show(guidance: Guidance, hasFamilyDoctor: boolean) {
  const today = toDay(new Date());
  const profile = newProfile({
    age: Number(values.age),
    ageAnsweredOn: today,
    hasBreasts: 'yes',
    hasCervix: 'yes',
    hasProstate: 'yes',
    everSmoked: true,
    smoking: { years: 35, perDay: 20, quitYear: null, answeredOn: today },
    familyCancer: 'no',
    hasFamilyDoctor,
    countryCode: guidance.country ?? 'ZZ',
    jurisdiction: guidance.id,
    area: guidance.areas?.list[0]?.code ?? null,
    updatedAt: today,
  });
  console.log(`\n${guidance.name}, ${guidance.language}, ${hasFamilyDoctor ? 'a' : 'no'} doctor`);
  for (const status of buildPlan({ profile, records: [], today }, guidance).statuses) {
    const situation = situationOf(status, { ...newPerson('example'), profile }, guidance);
    const { main, next } = journeyOf(situation, []);
    const { sentences } = callScript(situation, main.id, guidance.language);
    console.log(
      `${status.checkId} (${status.state}): ${[main, ...next].map(({ id }) => id).join(', ')}`,
    );
    console.log(`  ${main.nextStep} | ${main.name} | ${main.line?.phone ?? main.link?.url ?? ''}`);
    if (main.takesScript) console.log(`  ${sentences.join(' ')}`);
  }
}

try {
  for (const language of LANGUAGES) {
    const only = positionals.length > 0 ? positionals : undefined;
    const { common, packs } = readContent(language, contentFolder, only);
    for (const pack of values.show ? packs : []) {
      for (const hasDoctor of [false, true]) show(guidanceOf(pack, common, language), hasDoctor);
    }
  }
  console.log('The content is sound.');
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
