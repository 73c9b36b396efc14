import { CallButton, noteHandOff } from '../../services/ui/hand-off';
import { withCheck } from '../../services/ui/withCheck';
import { callScript } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { AfterFirstPaint, Card, Screen, Section, Stack, Text } from '../../shared/ui';
import { otherLanguage } from '../../shared/i18n/languages';
import { CallLanguageSwitch, CopyScript } from './Script';
import { useCallLanguage } from './useCallLanguage';
import { MainButton } from './RouteActions';

export const ReadAloudScreen = withCheck<ScreenProps<'ReadAloud'>>(function ReadAloud({
  route,
  view,
}) {
  const { t, language: appLanguage } = useWords();
  const { routeId, place, ...errand } = route.params;
  const { situation, journey } = (errand.assessment && view.assessment) || view.routes;
  const language = useCallLanguage();
  const other = otherLanguage(language);
  const way = journey.ways.find(({ id }) => id === routeId);
  const { sentences, replies } = callScript(situation, routeId, language);
  const translated = callScript(situation, routeId, other);
  const meanings = language === appLanguage ? [] : translated.replies;

  return (
    <Screen title={t('script.readAloud')}>
      <Text preset="strong">{place?.name ?? way?.name}</Text>
      {place?.phone ? (
        <CallButton
          kind="primary"
          phone={place.phone}
          afterDialling={place.afterDialling}
          onOpened={() => noteHandOff(errand.checkId, place)}
        />
      ) : (
        way &&
        (way.line ?? way.link ?? way.mapSearch) && (
          <MainButton way={way} errand={errand} kind="primary" />
        )
      )}
      <CallLanguageSwitch />
      <Card gap="l">
        {sentences.map((sentence) => (
          <Text key={sentence} preset="readAloud" language={language} selectable>
            {sentence}
          </Text>
        ))}
      </Card>
      <AfterFirstPaint>
        {(other === appLanguage || situation.guidance.languages.includes(other)) && (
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
});
