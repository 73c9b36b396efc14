import { useNavigation } from '@react-navigation/native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Users from 'lucide-react-native/icons/users';
import { now, useToday } from '../../../services/device/clock';
import {
  removeBooking,
  save,
  savePerson,
  useCommon,
  useGuidance,
  useOfferedQuestions,
  usePerson,
  usePlan,
  useProfile,
} from '../../../services/plan';
import { useStorageMayBeCleared, useStored } from '../../../services/storage';
import { fallbackOf, inCountry } from '../../../shared/content/jurisdictions';
import { addMonths } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { ageIsStale } from '../../../shared/screening';
import { appointmentFor, editChoices, editProfile } from '../../../shared/stored';
import { setSettings, together } from '../../../shared/stored/changes';
import { Button, Card, Icon, Notice, Row, Wrap } from '../../../shared/ui';
import { bookingInWords } from '../../../shared/wording/answers';

/** The few questions that would change this plan. */
export function QuestionsCard() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    useOfferedQuestions().length > 0 && (
      <Card kind="invite">
        <Row
          small
          first
          lead={<Icon glyph={ListTodo} tone="attention" size={26} />}
          title={t('details.card')}
          detail={t('details.cardHint')}
          onPress={() => navigate('Details')}
        />
      </Card>
    )
  );
}

export function AgePrompt() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    ageIsStale(useProfile(), useToday()) && (
      <Notice tone="attention" text={t('checks.staleAge')}>
        <Button
          kind="link"
          label={t('checks.confirmAge')}
          onPress={() => navigate('EditAnswer', { question: 'age' })}
        />
      </Notice>
    )
  );
}

/** After this long, a rule or a number may well have changed. */
const TRUSTED_MONTHS = 18;

export function StaleGuidance() {
  const { t, when } = useWords();
  const { checkedOn } = useGuidance();
  return (
    useToday() > addMonths(checkedOn, TRUSTED_MONTHS) && (
      <Notice
        tone="attention"
        text={t('checks.staleGuidance', { when: when(checkedOn.slice(0, 7)) })}
      />
    )
  );
}

/** Until they have said which cancer it was. From then on, each check says what follows from it. */
export function FamilyNotice() {
  const { t } = useWords();
  const { familyCancer, relativesHad } = useProfile();
  return (
    familyCancer !== 'no' &&
    !Array.isArray(relativesHad) && (
      <Notice tone="attention" icon={Users} text={t('checks.family')} />
    )
  );
}

/** Told once: their country now has its own guidance. */
export function NewGuidancePrompt() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { jurisdictions } = useCommon();
  const { name } = useGuidance();
  const { countryCode } = useProfile();
  const stage = usePerson(({ choices }) => choices.newGuidance);
  const told = editChoices({ newGuidance: null });
  const moved = stage === 'moved';
  if (!moved && !(stage && inCountry(jurisdictions, countryCode).length > 1)) return null;

  const goBack = () =>
    savePerson(together(editProfile({ jurisdiction: fallbackOf(jurisdictions).id }, now()), told));
  return (
    <Notice
      tone="attention"
      text={t(moved ? 'checks.newGuidance.moved' : 'checks.newGuidance.ask', { name })}
    >
      <Wrap gap="none">
        <Button
          kind="link"
          label={t(moved ? 'checks.newGuidance.keep' : 'checks.newGuidance.choose')}
          onPress={() => (moved ? savePerson(told) : navigate('EditRegion', { ownCountry: true }))}
        />
        <Button kind="link" label={t('checks.newGuidance.international')} onPress={goBack} />
      </Wrap>
    </Notice>
  );
}

/** A booking outlasts its check's place in the plan. Only the person ends it. */
export function LeftOutBookings() {
  const words = useWords();
  const { t } = words;
  const statuses = usePlan((plan) => plan.statuses);
  const appointments = usePerson((person) => person.appointments);
  return useGuidance().checks.map(({ id, name }) => {
    const booking = appointmentFor({ appointments }, id);
    if (!booking || statuses.some(({ checkId }) => checkId === id)) return null;
    return (
      <Notice
        key={id}
        text={t('checks.leftOutBooking', { name, date: bookingInWords(booking, words) })}
      >
        <Button
          tight
          kind="link"
          label={t('booking.remove')}
          about={name}
          onPress={() => removeBooking(id, booking, words)}
        />
      </Notice>
    );
  });
}

/** For a browser that may clear its storage after some idle days. */
export function KeepAdvice() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const closed = useStored(({ settings }) => settings.keepAdviceClosed);
  return (
    useStorageMayBeCleared() &&
    !closed && (
      <Notice text={t('checks.keep.text')}>
        <Wrap gap="none">
          <Button kind="link" label={t('checks.keep.backUp')} onPress={() => navigate('Backup')} />
          <Button
            kind="link"
            label={t('checks.keep.close')}
            onPress={() => save(setSettings({ keepAdviceClosed: true }))}
          />
        </Wrap>
      </Notice>
    )
  );
}
