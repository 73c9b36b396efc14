import { guidanceFor, planOf } from '../testing/guidance';
import { profileOf, recordOf, TODAY } from '../testing/people';
import { checklistOf, matterOf, overviewOf } from '.';

describe('a diagnosis whose check is left out', () => {
  const HPV = recordOf('cervix', 'hpv', '2026-12');
  const WOMAN = { jurisdiction: 'quebec', age: 30, hasCervix: 'yes', sex: 'female', health: [] };
  const overview = (answers, records = [HPV]) => {
    const profile = profileOf({ ...WOMAN, ...answers });
    const checks = planOf(profile, records).statuses.map((status) => ({ status }));
    return overviewOf(checks, profile);
  };

  test('can be ticked', () => {
    const { diagnoses } = checklistOf(profileOf(WOMAN), TODAY, guidanceFor('quebec'));
    expect(diagnoses.map(({ id }) => id)).toContain('diabetes');
  });

  test.each([
    ['under its ages', {}, 'diabetes'],
    ['where it has no rule', { jurisdiction: 'ie', age: 42 }, 'diabetes'],
    ['once the organ is gone', {}, 'breast'],
    ['that only a later release knows', {}, 'liver'],
  ])('%s is named, and is not being up to date', (_, answers, id) => {
    expect(overview(answers)).toMatchObject({ kind: 'upToDate' });
    const diagnosed = { ...answers, hadBefore: [id] };
    expect(overview(diagnosed)).toMatchObject({ kind: 'diagnosis', offPlan: [id] });
    expect(overview({ ...diagnosed, assessed: { [id]: 'followed' } })).toMatchObject({
      kind: 'nothingNow',
      offPlan: [id],
    });
  });

  test('heads a list with no routine check on it', () => {
    const young = { age: 20, hasCervix: 'no' };
    expect(overview(young, []).kind).toBe('empty');
    expect(overview({ ...young, hadBefore: ['diabetes'] }, []).kind).toBe('diagnosis');
  });

  test('heads a list whose checks are all booked', () => {
    const profile = profileOf({ ...WOMAN, hadBefore: ['diabetes'] });
    const checks = planOf(profile, []).statuses.map((status) => ({ status, stage: 'booked' }));
    expect(overviewOf(checks, { ...profile, hadBefore: [] }).kind).toBe('underWay');
    expect(overviewOf(checks, profile).kind).toBe('diagnosis');
  });

  test('is not answered by the return date of a routine test', () => {
    const [{ id }] = guidanceFor('quebec').checks.find((it) => it.id === 'diabetes').tests;
    const told = recordOf('diabetes', id, '2026-12', { returnOn: '2028-12' });
    expect(overview({ hadBefore: ['diabetes'] }, [HPV, told]).kind).toBe('diagnosis');
  });

  test('ends when a professional says that routine screening is right', () => {
    const answers = { hadBefore: ['diabetes'], assessed: { diabetes: 'routine' } };
    expect(overview(answers)).toMatchObject({ kind: 'upToDate', offPlan: [] });
  });

  test("is what a professional's word is about", () => {
    const guidance = guidanceFor('quebec');
    const check = guidance.checks.find(({ id }) => id === 'diabetes');
    const profile = profileOf({ ...WOMAN, hadBefore: ['diabetes'] });
    expect(matterOf(check, { profile, records: [], today: TODAY }, guidance)).toMatchObject({
      diagnoses: ['diabetes'],
      outside: true,
    });
  });

  test('is named no more once its check has a row', () => {
    expect(overview({ age: 40, hadBefore: ['diabetes'] }).offPlan).toEqual([]);
  });
});
