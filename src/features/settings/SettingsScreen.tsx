import { useNavigation } from '@react-navigation/native';
import { save } from '../../services/plan';
import { useStored } from '../../services/storage';
import { CopyButton } from '../../services/ui/hand-off';
import { LanguageSwitch } from '../../services/ui/LanguageSwitch';
import { countsAreCollected } from '../../services/usage-counts';
import { useWords } from '../../shared/i18n';
import { setSettings } from '../../shared/stored/changes';
import {
  AfterFirstPaint,
  Button,
  Card,
  Checkbox,
  Row,
  Screen,
  Section,
  Text,
} from '../../shared/ui';
import { DeleteAll } from './DeleteAll';
import { People } from './People';
import { YourAnswers, YourDetails } from './YourAnswers';

/** With more people than this, nothing under their list is in view at first. */
const PEOPLE_IN_VIEW = 10;

export function SettingsScreen() {
  const { t, language } = useWords();
  const fewPeople = useStored(({ people }) => people.length <= PEOPLE_IN_VIEW);
  const { navigate } = useNavigation();
  return (
    <Screen root title={t('tabs.Settings')}>
      <LanguageSwitch />
      <People />
      <AfterFirstPaint unless={fewPeople}>
        <YourAnswers />
      </AfterFirstPaint>
      <AfterFirstPaint key={language}>
        <YourDetails />
        <Section title={t('settings.data')}>
          <Card kind="list">
            <Row small first title={t('record.allHistory')} onPress={() => navigate('History')} />
            <Row small title={t('settings.backUp')} onPress={() => navigate('Backup')} />
            <Row small title={t('app.restore')} onPress={() => navigate('Restore')} />
          </Card>
        </Section>
        <Privacy />
        <Card kind="list">
          <Row small first title={t('about.title')} onPress={() => navigate('About')} />
        </Card>
      </AfterFirstPaint>
    </Screen>
  );
}

function Privacy() {
  const { t } = useWords();
  const { sendCounts, locationRefused } = useStored((state) => state.settings);
  const quarantined = useStored((state) => state.quarantined)
    .map(({ raw }) => raw)
    .join('\n');
  return (
    <Section title={t('settings.privacy')}>
      {countsAreCollected ? (
        <Checkbox
          label={t('settings.counts')}
          hint={t('settings.countsHint')}
          checked={sendCounts}
          onChange={(on) => save(setSettings({ sendCounts: on }))}
        />
      ) : (
        <Text preset="small">{t('settings.noCounts')}</Text>
      )}
      {locationRefused && (
        <Button
          label={t('settings.offerLocation')}
          onPress={() => save(setSettings({ locationRefused: false }))}
        />
      )}
      {quarantined ? <CopyButton text={quarantined} label={t('settings.copyKeptAside')} /> : null}
      <DeleteAll />
    </Section>
  );
}
