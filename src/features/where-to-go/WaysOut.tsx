import Undo from 'lucide-react-native/icons/undo-2';
import { save } from '../../services/storage';
import { checks } from '../../shared/content/guidelines';
import { useWords } from '../../shared/i18n';
import { setNoRamq, setProgress, type Change } from '../../shared/stored/changes';
import { Button, Wrap } from '../../shared/ui';
import type { Situation } from './situation';

/** For people whom the usual route would refuse, and the way back for those who tapped by mistake. */
export function WaysOut({ situation }: { situation: Situation }) {
  const { t, say } = useWords();
  const { checkId, purpose, region, noRamq } = situation;
  const link = (label: string, change: Change, undo?: boolean) => (
    <Button kind="link" icon={undo ? Undo : undefined} label={label} onPress={() => save(change)} />
  );
  const exclude = (exclusion: 'history' | 'unregistered' | null) =>
    setProgress(checkId, { exclusion });
  const excluded = purpose === 'history' || purpose === 'unregistered';
  const routine = !excluded && purpose !== 'follow_up';
  return (
    <Wrap gap="none">
      {region === 'quebec' &&
        link(t(noRamq ? 'where.hasRamq' : 'where.noRamq'), setNoRamq(!noRamq), noRamq)}
      {routine && link(say(checks[checkId].exclusion), exclude('history'))}
      {routine &&
        region === 'quebec' &&
        checkId === 'breast' &&
        !noRamq &&
        link(t('where.unregistered'), exclude('unregistered'))}
      {excluded && link(t('where.notExcluded'), exclude(null), true)}
    </Wrap>
  );
}
