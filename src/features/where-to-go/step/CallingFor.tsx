import UsersRound from 'lucide-react-native/icons/users-round';
import { useCaller } from '../../../services/plan';
import type { ResolvedRoute } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Before a call for someone else: what to have ready, and what only they can do. */
export function CallingFor({ route }: { route: ResolvedRoute }) {
  const { t } = useWords();
  const { name } = useCaller();
  return (
    name !== null && (
      <Notice
        icon={UsersRound}
        text={[t('people.beforeCalling', { name }), route.forSomeoneElse].filter(Boolean).join(' ')}
      />
    )
  );
}
