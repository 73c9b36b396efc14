import { savePerson, useGuidance, usePerson, useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { editChoices, including } from '../../../shared/stored';
import { Button, Card, Heading, space } from '../../../shared/ui';
import { QuitHelp } from '../QuitHelp';

/** Its key in `choices.skipped`. */
const KEY = 'quitLine';

const close = editChoices(({ skipped }) => ({ skipped: including(skipped, KEY, true) }));

/** For someone who still smokes, until they close it. */
export function QuitLine() {
  const { t } = useWords();
  const { everSmoked, smoking } = useProfile();
  const { quitLine } = useGuidance();
  const closed = usePerson(({ choices }) => choices.skipped.includes(KEY));
  if (closed || !everSmoked || smoking?.quitYear !== null) return null;
  return (
    <Card style={{ paddingBottom: space.s }}>
      <Heading level={2} preset="strong">
        {t(quitLine ? 'quit.title' : 'quit.plainTitle')}
      </Heading>
      <QuitHelp />
      <Button tight kind="link" label={t('quit.close')} onPress={() => savePerson(close)} />
    </Card>
  );
}
