import { useCaller, useCallLanguage, useGuidance } from '../../../services/plan';
import { CallButton } from '../../../services/ui/hand-off';
import { stepScript } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { otherLanguage } from '../../../shared/i18n/languages';
import { AfterFirstPaint, Card, Screen, Section, Stack, Text } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { CallLanguageSwitch, CopyScript } from './Script';
import { spokenOf, useStep } from './useStep';

export function ReadAloudScreen({ route: { params } }: ScreenProps<'ReadAloud'>) {
  const { t, language: appLanguage } = useWords();
  const { languages } = useGuidance();
  const language = useCallLanguage();
  const caller = useCaller();
  const step = useStep(params)?.step;
  if (!step) {
    return (
      <Screen title={t('script.readAloud')}>
        <Text>{t('checks.leftOut')}</Text>
      </Screen>
    );
  }
  const { place, toggled } = params;
  const errands = spokenOf(step, toggled);
  const [{ route }] = errands;
  const other = otherLanguage(language);
  const { sentences, replies } = stepScript(errands, language, caller);
  const translated = stepScript(errands, other, caller);
  const meanings = language === appLanguage ? [] : translated.replies;
  const line = place ? place.phone && { ...place, phone: place.phone } : route.line;

  return (
    <Screen title={t('script.readAloud')}>
      <Text preset="strong">{place?.name ?? route.name}</Text>
      {line ? (
        <CallButton kind="primary" phone={line.phone} afterDialling={line.afterDialling} />
      ) : null}
      <CallLanguageSwitch />
      <Card gap="l">
        {sentences.map((sentence) => (
          <Text key={sentence} preset="readAloud" language={language} selectable>
            {sentence}
          </Text>
        ))}
      </Card>
      <AfterFirstPaint>
        {(other === appLanguage || languages.includes(other)) && (
          <Stack gap="xs">
            <Text preset="smallStrong">{t(`script.in.${other}`)}</Text>
            <Text tone="muted" language={other}>
              {translated.sentences.join(' ')}
            </Text>
          </Stack>
        )}
        <Stack>
          <CopyScript text={sentences.join(' ')} />
        </Stack>
        <Section title={t('script.ifTheySay')}>
          {replies.map(({ theySay, youSay }, index) => (
            <Card key={theySay}>
              <Text language={language}>{theySay}</Text>
              <Text preset="smallStrong" tone="accent">
                {t('script.youCanSay')}
              </Text>
              <Text preset="heading" language={language}>
                {youSay}
              </Text>
              {meanings[index] && (
                <Text preset="small" tone="muted">
                  {t('script.replyMeaning', meanings[index])}
                </Text>
              )}
            </Card>
          ))}
        </Section>
      </AfterFirstPaint>
    </Screen>
  );
}
