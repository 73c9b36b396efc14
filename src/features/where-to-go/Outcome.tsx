import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { save } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { setProgress } from '../../shared/stored/changes';
import { Button, Heading, Stack, Wrap } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';
import type { Journey } from './journey';
import { useProgress } from './useRoutes';

/** Booked, or no luck and on to the next route. */
export function Outcome({ checkId, journey }: { checkId: CheckId; journey: Journey }) {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { tried } = useProgress(checkId);
  const { main, exhausted, lastTried } = journey;
  const setTried = (keys: string[]) => save(setProgress(checkId, { tried: keys }));
  return (
    <Stack>
      <Heading level={3}>{t('where.outcome')}</Heading>
      <Wrap>
        <Button
          grow
          icon={CalendarCheck}
          label={t('where.booked')}
          onPress={() => navigate('Booking', { checkId })}
        />
        <Button
          grow
          label={t(exhausted ? 'where.startOver' : 'where.noLuck')}
          onPress={() => setTried(exhausted ? [] : [...tried, main.key])}
        />
      </Wrap>
      {lastTried && (
        <Button
          kind="link"
          icon={Undo}
          label={t('where.undo', { route: say(lastTried.name) })}
          onPress={() => setTried(tried.filter((key) => key !== lastTried.key))}
        />
      )}
    </Stack>
  );
}
