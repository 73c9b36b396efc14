import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { now, useToday } from '../../../services/device/clock';
import {
  save,
  savePerson,
  useCommon,
  useGuidance,
  useOfferedQuestions,
  usePerson,
  useProfile,
} from '../../../services/plan';
import { useStorageMayBeCleared, useStored } from '../../../services/storage';
import { fallbackOf, inCountry } from '../../../shared/content/jurisdictions';
import { addMonths } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { ageIsStale } from '../../../shared/screening';
import { editChoices, editProfile } from '../../../shared/stored';
import { setSettings, together } from '../../../shared/stored/changes';
import {
  Button,
  Card,
  Dialog,
  Icon,
  Notice,
  Row,
  space,
  Stack,
  Text,
  Wrap,
} from '../../../shared/ui';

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

/** For a browser that may clear its storage after some idle days. */
export function KeepAdvice() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const closed = useStored(({ settings }) => settings.keepAdviceClosed);
  const [reading, setReading] = useState(false);
  const close = () => setReading(false);
  return (
    useStorageMayBeCleared() &&
    !closed && (
      <Stack style={{ marginBottom: -space.m }}>
        <Button
          tight
          kind="link"
          icon={Download}
          label={t('checks.keep.title')}
          onPress={() => setReading(true)}
        />
        {reading && (
          <Dialog title={t('checks.keep.title')} onClose={close}>
            <Text>{t('checks.keep.text')}</Text>
            <Button
              kind="primary"
              label={t('checks.keep.backUp')}
              onPress={() => (close(), navigate('Backup'))}
            />
            <Button label={t('common.close')} onPress={close} />
            <Button
              kind="link"
              label={t('checks.keep.close')}
              onPress={() => save(setSettings({ keepAdviceClosed: true }))}
            />
          </Dialog>
        )}
      </Stack>
    )
  );
}
