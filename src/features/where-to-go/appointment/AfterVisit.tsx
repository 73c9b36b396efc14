import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { today } from '../../../services/device/clock';
import { savePerson, useGuidance, usePlan } from '../../../services/plan';
import { isSameErrand, startWait, undoFor, waitOf } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import {
  putAppointment,
  together,
  unbook,
  type Appointment,
  type CheckGoal,
  type PersonChange,
} from '../../../shared/stored';
import { Button, Dialog, Heading, Stack } from '../../../shared/ui';
import { errandLabel } from '../../../shared/wording/steps';

type Props = { appointment: Appointment; check: CheckGoal };

/** One check of an appointment whose day has come: had the test, only a visit, or did not go. */
export function AfterVisit({ appointment, check }: Props) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { checks } = useGuidance();
  const { checkId, goal } = check;
  const errand = usePlan(({ errands }) => errands.find((other) => isSameErrand(other, check)));
  const [asking, setAsking] = useState(false);
  const known = checks.some(({ id }) => id === checkId);
  const about = errandLabel(check, checks, words);
  const undo = together(putAppointment(appointment), undoFor(errand ? [errand] : []));
  const end = (say: string, then: PersonChange = () => ({})) =>
    savePerson(together(unbook(check), then), { say, undo });
  const backOnList = () => end(t(errand ? 'visit.backOnList' : 'booking.removed'));

  function onlyAVisit() {
    if (!errand) return backOnList();
    return goal === 'assessment' ? navigate('Verdict', { checkId }) : setAsking(true);
  }
  const choose = (action: () => unknown) => () => {
    setAsking(false);
    return action();
  };

  return (
    <Stack>
      <Heading level={2} preset="strong">
        {about}
      </Heading>
      {known && (
        <Button
          kind={goal === 'test' ? 'primary' : 'secondary'}
          label={t('visit.hadTest')}
          about={about}
          onPress={() => navigate('Record', { checkId, goal })}
        />
      )}
      <Button
        kind={goal === 'assessment' ? 'primary' : 'secondary'}
        label={t('visit.onlyVisit')}
        about={about}
        onPress={onlyAVisit}
      />
      <Button label={t('visit.didNotGo')} about={about} onPress={backOnList} />
      {asking && errand && (
        <Dialog title={t('visit.next.title')} onClose={() => setAsking(false)}>
          <Button
            label={t('visit.next.later')}
            onPress={choose(() => navigate('Booking', { checks: [check] }))}
          />
          <Button
            label={t('visit.next.call')}
            onPress={choose(() => {
              const wait = waitOf(errand, 'call', today());
              return end(
                t('step.noted.wait', { date: words.date(wait.chaseOn) }),
                startWait(checkId, wait),
              );
            })}
          />
          <Button label={t('visit.next.nothing')} onPress={choose(backOnList)} />
          <Button kind="link" label={t('common.cancel')} onPress={() => setAsking(false)} />
        </Dialog>
      )}
    </Stack>
  );
}
