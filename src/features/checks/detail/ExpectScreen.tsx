import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { LinkButton } from '../../../services/ui/hand-off';
import { withCheck } from '../../../services/ui/withCheck';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import {
  AfterFirstPaint,
  Card,
  Dialog,
  Heading,
  Icon,
  List,
  Path,
  Row,
  Screen,
  Segments,
  Stack,
  Text,
} from '../../../shared/ui';
import { AiNotice } from './AiNotice';
import { BenefitsAndDownsides } from './BenefitsAndDownsides';
import { ownLines } from './ownLines';

const STAGES = ['before', 'during', 'after'] as const;

export const ExpectScreen = withCheck<ScreenProps<'Expect'>>(function Expect({ view }) {
  const { t } = useWords();
  const { check, status } = view;
  const [shown, setShown] = useState(status.purpose === 'follow_up' ? check.expect.length - 1 : 0);
  const [opened, setOpened] = useState<string>();
  const test = check.expect[shown];

  const extras = [
    ...check.more
      .filter(({ lines }) => ownLines(view, lines).length > 0)
      .map(({ title, lines }) => ({ title, body: <List items={ownLines(view, lines)} /> })),
    {
      title: t('test.references'),
      body: (
        <Stack gap="none">
          <Text preset="small" tone="muted">
            {t('test.referencesNote')}
          </Text>
          {check.references.map((link) => (
            <LinkButton key={link.url} {...link} />
          ))}
        </Stack>
      ),
    },
  ];
  const weighUp = { title: t('test.weighUp'), body: <BenefitsAndDownsides view={view} /> };
  const extra = [weighUp, ...extras].find(({ title }) => title === opened);

  return (
    <Screen title={t('test.expect')} about={check.name}>
      <Card kind="list">
        <Row
          first
          lead={<Icon glyph={Scale} tone="accent" />}
          title={weighUp.title}
          onPress={() => setOpened(weighUp.title)}
        />
      </Card>
      {check.expect.length > 1 && (
        <Segments
          label={t('record.which')}
          options={check.expect.map(({ title }, value) => ({ value, label: title }))}
          value={shown}
          onChange={setShown}
        />
      )}
      <Path
        steps={STAGES.map((stage) => (
          <>
            <Heading level={2}>{t(`test.${stage}`)}</Heading>
            {ownLines(view, test?.[stage]).map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </>
        ))}
      />
      <AfterFirstPaint>
        <Card kind="list">
          {extras.map(({ title }, index) => (
            <Row key={title} first={index === 0} title={title} onPress={() => setOpened(title)} />
          ))}
        </Card>
        <AiNotice check={check} />
      </AfterFirstPaint>
      {extra && (
        <Dialog tall title={extra.title} onClose={() => setOpened(undefined)}>
          {extra.body}
        </Dialog>
      )}
    </Screen>
  );
});
