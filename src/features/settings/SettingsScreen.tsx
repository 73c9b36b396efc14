import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../services/clock';
import { useProfile } from '../../services/plan';
import { save, useStored } from '../../services/storage';
import { build } from '../../shared/content/build';
import { countryByCode } from '../../shared/content/countries';
import { healthRegionOf } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import { ageOn } from '../../shared/screening';
import { setSettings } from '../../shared/stored/changes';
import { AfterFirstPaint, Button, Card, Checkbox, Row, Screen, Section } from '../../shared/ui';
import { QUESTIONS } from '../../shared/vocabulary';
import { CopyButton } from '../hand-off';
import { choiceKey, LanguageSwitch } from '../onboarding';
import { DeleteAll } from './DeleteAll';

export function SettingsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <Screen root title={t('tabs.Settings')}>
      <LanguageSwitch />
      <Answers />
      <AfterFirstPaint>
        <Privacy />
        <Card kind="list">
          <Row first title={t('about.title')} onPress={() => navigate('About')} />
        </Card>
      </AfterFirstPaint>
    </Screen>
  );
}

function Answers() {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const profile = useProfile();
  const age = ageOn(profile, useToday());
  const country = countryByCode(profile.countryCode);
  const place =
    profile.region === 'quebec' ? healthRegionOf(profile)?.name : country && say(country);
  return (
    <Section title={t('settings.answers')}>
      <Card kind="list">
        <Row
          first
          title={t('region.short')}
          detail={[t(`region.${profile.region}`), place].filter(Boolean).join(' · ')}
          action={t('common.change')}
          onPress={() => navigate('EditRegion')}
        />
        {QUESTIONS.map((question) => (
          <Row
            key={question}
            title={t(`questions.${question}.short`)}
            detail={question === 'age' ? String(age) : t(choiceKey(profile[question]))}
            action={t('common.change')}
            onPress={() => navigate('EditAnswer', { question })}
          />
        ))}
      </Card>
    </Section>
  );
}

function Privacy() {
  const { t } = useWords();
  const { sendCounts, locationRefused } = useStored((state) => state.settings);
  const keptAside = useStored((state) => state.keptAside);
  return (
    <Section title={t('settings.privacy')}>
      <Checkbox
        label={t('settings.counts')}
        hint={t(build.countsEndpoint ? 'settings.countsHint' : 'settings.noCounts')}
        checked={sendCounts}
        onChange={(on) => save(setSettings({ sendCounts: on }))}
      />
      {locationRefused && (
        <Button
          label={t('settings.offerLocation')}
          onPress={() => save(setSettings({ locationRefused: false }))}
        />
      )}
      {keptAside ? <CopyButton text={keptAside} label={t('settings.copyKeptAside')} /> : null}
      <DeleteAll />
    </Section>
  );
}
