import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { today, useToday } from '../../../services/device/clock';
import { savePerson, usePerson, usePlan, useProfile } from '../../../services/plan';
import { storage } from '../../../services/storage';
import type { Day } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { editChoices, forPerson } from '../../../shared/stored';
import { afterPaint, Button, Card, Heading, Row, Stack, Text, Wrap } from '../../../shared/ui';
import { awaySince, changesSince } from './absence';

const seenToday = editChoices(() => ({ seenOn: today() }));

/** After a long absence, the card. It stays until it is answered. Otherwise notes today's visit. */
export function WelcomeBack() {
  const id = usePerson((person) => person.id);
  const seenOn = usePerson(({ choices }) => choices.seenOn);
  const day = useToday();
  const since = awaySince(seenOn, day);
  const unnoted = useIsFocused() && !since && seenOn !== day;
  useEffect(
    () =>
      unnoted ? afterPaint(() => void storage.saveQuietly(forPerson(id, seenToday))) : undefined,
    [unnoted, id, day],
  );
  return since && <SinceThen since={since} />;
}

function SinceThen({ since }: { since: Day }) {
  const { t, when } = useWords();
  const plan = usePlan((all) => all);
  const { newAge, newly } = useMemo(() => changesSince(since, plan), [since, plan]);
  const [changed, setChanged] = useState(false);
  const close = () => savePerson(seenToday);
  const lines = [
    t('welcomeBack.lastSeen', { when: when(since.slice(0, 7)) }),
    newAge && t('welcomeBack.age', { age: newAge }),
  ];
  return (
    <Card>
      <Heading level={2}>{t('welcomeBack.title')}</Heading>
      <Text preset="small">{lines.filter(Boolean).join(' ')}</Text>
      {newly.map(({ need, checks }) => (
        <Text key={need} preset="small">
          {t(`welcomeBack.newly.${need}`, { checks: checks.map(({ name }) => name).join(', ') })}
        </Text>
      ))}
      <Text preset="smallStrong">{t('welcomeBack.question')}</Text>
      {changed ? (
        <>
          <WhatChanged />
          <Button label={t('common.done')} onPress={close} />
        </>
      ) : (
        <Wrap>
          <Button grow label={t('answers.yes')} onPress={() => setChanged(true)} />
          <Button grow label={t('answers.no')} onPress={close} />
        </Wrap>
      )}
    </Card>
  );
}

function WhatChanged() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { familyCancer } = useProfile();
  const ways = {
    health: () => navigate('Details', { key: 'health' }),
    family: () =>
      familyCancer === 'yes'
        ? navigate('Details', { key: 'relativesHad', review: true })
        : navigate('EditAnswer', { question: 'familyCancer' }),
    doctor: () => navigate('EditAnswer', { question: 'hasFamilyDoctor' }),
  };
  return (
    <Stack gap="none">
      {(['health', 'family', 'doctor'] as const).map((what) => (
        <Row
          small
          key={what}
          title={t(`welcomeBack.${what}`)}
          action={t('common.change')}
          onPress={ways[what]}
        />
      ))}
    </Stack>
  );
}
