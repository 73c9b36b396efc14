import { planOf } from '../testing/guidance';
import { EVERYTHING, profileOf } from '../testing/people';
import { wordsFor } from '../testing/words';
import { citationOf } from '../wording/citation';
import { summarize } from './testing/summarize';

test('the second page gives each rule, and each source once', () => {
  const { firstPage, secondPage } = summarize({ answers: { ...EVERYTHING, age: 66, sex: 'male' } });
  const [, number] = /Breast: Recommended from age 50 to 74.* \[(\d+)\]/.exec(secondPage);
  expect(secondPage).toMatch(new RegExp(`^\\[${number}\\] .* https://www.quebec.ca`, 'm'));
  expect(secondPage).toMatch(new RegExp(`^Checked .*\\[.*\\b${number}\\b.*\\]$`, 'm'));
  const links = secondPage.match(/https:\S+/g);
  expect(links).toEqual([...new Set(links)]);
  expect(firstPage).not.toContain('https:');
});

test("each rule's number leads to its own source", () => {
  const answers = { ...EVERYTHING, jurisdiction: 'quebec', age: 66, sex: 'male' };
  const { secondPage, guidance } = summarize({ answers });
  const lines = secondPage.split('\n');
  const ruled = planOf(profileOf(answers)).statuses.filter(({ rule }) => rule);
  expect(ruled.length).toBeGreaterThan(5);
  for (const { checkId, rule } of ruled) {
    const { shortName } = guidance.checks.find(({ id }) => id === checkId);
    const [number] = /\[\d+\]/.exec(secondPage.split(`${shortName}: `)[1]);
    const { url } = citationOf(rule, guidance, wordsFor());
    expect(lines.find((line) => line.startsWith(number))).toContain(url);
  }
});
