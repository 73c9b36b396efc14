import type { LiveChecks } from '../../src/shared/content/schemas/generated';
import type { Day } from '../../src/shared/dates';
import { checkPage, type Finding } from './checkPage';
import type { Page } from './pages';

type Options = {
  before: LiveChecks;
  today: Day;
  print: (line: string) => void;
  timeoutMs?: number;
};

function details(finding: Finding): string[] {
  if (finding.verdict === 'unreachable') return [finding.why];
  if (finding.verdict === 'changed') {
    return finding.missing.map(
      (text) => `${finding.hidden.includes(text) ? 'only in hidden text' : 'not found'}: ${text}`,
    );
  }
  const quotes = [...new Set(Object.values(finding.sentences))].map((text) => `quotes: ${text}`);
  return finding.verdict === 'moved' ? [`now at ${finding.to}`, ...quotes] : quotes;
}

/** Opens the pages one at a time. A page that fails keeps whatever an earlier check saved. */
export async function checkSources(pages: Page[], { before, today, print, timeoutMs }: Options) {
  const checks = { ...before };
  let failed = 0;
  for (const page of pages) {
    const finding = await checkPage(page, timeoutMs);
    print(`${finding.verdict.padEnd(12)}${page.url}`);
    for (const line of details(finding)) print(`${''.padEnd(12)}  ${line}`);
    if ('sentences' in finding) {
      checks[page.url] = { checkedOn: today, sentences: finding.sentences };
    } else {
      failed++;
    }
  }
  return { checks, failed };
}
