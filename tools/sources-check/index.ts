import { toDay } from '../../src/shared/dates';
import { runCommand } from '../command';
import { liveChecks } from '../generated';
import { checkSources } from './checkSources';
import { citedPages } from './pages';

runCommand(async () => {
  const pages = citedPages(process.argv.slice(2).map((id) => id.toLowerCase()));
  const { checks, failed } = await checkSources(pages, {
    before: liveChecks.read(),
    today: toDay(new Date()),
    print: console.log,
  });
  liveChecks.write(checks);
  console.log(`\nRead the quotes above: the next build shows them.`);
  if (failed)
    throw new Error(`${failed} of ${pages.length} pages changed or could not be reached.`);
});
