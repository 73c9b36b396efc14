import { useState } from 'react';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { AfterFirstPaint, Card, Screen, Section, Stack, Text } from '../../shared/ui';
import { otherLanguage } from '../../shared/vocabulary';
import { CallButton } from '../hand-off';
import { callScript } from './callScript';
import { MainButton } from './RouteActions';
import { CopyScript, ScriptLanguage } from './Script';
import { useRoutes } from './useRoutes';
import { withStatus } from './withStatus';

export const ReadAloudScreen = withStatus<ScreenProps<'ReadAloud'>>(function ReadAloud({
  route: { params },
  status,
}) {
  const { t, say, language: appLanguage } = useWords();
  const { checkId, routeId, centre } = params;
  const { input, routes } = useRoutes(status);
  const [language, setLanguage] = useState(params.language);
  const other = otherLanguage(language);
  const route = routes.find(({ id }) => id === routeId);
  const { sentences, replies } = callScript(input, routeId, language);
  const translated = callScript(input, routeId, other);
  const meanings = language === appLanguage ? [] : translated.replies;

  return (
    <Screen title={t('script.readAloud')}>
      <Text preset="strong">{centre?.name ?? (route && say(route.name))}</Text>
      {centre?.phone ? (
        <CallButton kind="primary" phone={centre.phone} afterDialling={centre.afterDialling} />
      ) : (
        route &&
        (route.phone ?? route.url ?? route.mapSearch) && (
          <MainButton route={route} checkId={checkId} kind="primary" />
        )
      )}
      <ScriptLanguage value={language} onChange={setLanguage} />
      <Card gap="l">
        {sentences.map((sentence) => (
          <Text key={sentence} preset="readAloud" language={language} selectable>
            {sentence}
          </Text>
        ))}
      </Card>
      <AfterFirstPaint>
        <Stack gap="xs">
          <Text preset="smallStrong">{t(`script.in.${other}`)}</Text>
          <Text tone="muted" language={other}>
            {translated.sentences.join(' ')}
          </Text>
        </Stack>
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
