import { savePerson, usePerson, useProfile } from '../../../services/plan';
import { editChoices, including } from '../../../shared/stored';
import { QuitHelpRow } from '../QuitHelp';

/** Its key in `choices.skipped`. */
const KEY = 'quitLine';

const close = editChoices(({ skipped }) => ({ skipped: including(skipped, KEY, true) }));

/** For someone who still smokes, until they close it. */
export function QuitLine() {
  const { everSmoked, smoking } = useProfile();
  const closed = usePerson(({ choices }) => choices.skipped.includes(KEY));
  if (closed || !everSmoked || smoking?.quitYear !== null) return null;
  return <QuitHelpRow onDismiss={() => savePerson(close)} />;
}
