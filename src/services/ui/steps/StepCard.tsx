import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Step } from '../../../shared/access';
import type { CheckId } from '../../../shared/content/ids';
import { useWords } from '../../../shared/i18n';
import { Card, Heading, Row, space, Stack, Text, type ButtonKind } from '../../../shared/ui';
import { chaseLine, checkNames } from '../../../shared/wording/steps';
import { useGuidance, usePerson } from '../../plan';
import { StepButton } from './StepButton';

type Props = {
  step: Step;
  /** Stands above its name: "Next step". */
  label: string;
  /** The check whose screen it is on, which then need not be named. */
  on?: CheckId;
  /** Leaves the reason and the other checks to the step's own screen. */
  brief?: boolean;
  kind?: ButtonKind;
  children?: ReactNode;
};

/** A step's name, checks and button. Its name opens the step's own screen. */
export function StepCard({ step, label, on, brief, kind = 'primary', children }: Props) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { checks } = useGuidance();
  const forSomeoneElse = usePerson(({ name }) => name);
  const own = step.errands.find(({ checkId }) => checkId === on) ?? step.errands[0];
  const params = { checkId: own.checkId, goal: own.goal };
  const named = step.errands.filter(({ checkId }) => checkId !== on);
  const names = checkNames(named, checks);
  const { route } = own;
  const chase = chaseLine(own, words);
  const lines = on
    ? brief
      ? [chase]
      : [chase ?? route.why, names && t('step.alsoFor', { names })]
    : [chase ?? route.name, t('step.for', { names })];
  return (
    <Card kind={kind === 'primary' ? 'main' : undefined} gap="xs" style={{ paddingTop: space.m }}>
      <Heading level={on ? 3 : 2} preset="captionStrong" tone="accent">
        {label}
      </Heading>
      <Stack style={{ marginTop: -space.m }}>
        <Row
          first
          title={on ? route.name : route.nextStep}
          detail={lines.filter(Boolean).join('\n')}
          onPress={() => navigate('Step', params)}
        />
      </Stack>
      {forSomeoneElse && route.line && (
        <Text preset="caption">{t('people.beforeCalling', { name: forSomeoneElse })}</Text>
      )}
      <StepButton kind={kind} route={route} params={params} />
      {children}
    </Card>
  );
}
