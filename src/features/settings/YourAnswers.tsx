import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../services/device/clock';
import { useGuidance, useProfile } from '../../services/plan';
import { areaOf } from '../../shared/access';
import { countryByCode } from '../../shared/content/countries';
import { useWords } from '../../shared/i18n';
import { QUESTIONS } from '../../shared/stored';
import { Card, Row, Section } from '../../shared/ui';
import { answerInWords } from '../../shared/wording/answers';
import { useDetailRows } from './useDetailRows';

export function YourAnswers() {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const profile = useProfile();
  const guidance = useGuidance();
  const today = useToday();
  const place = guidance.country
    ? [guidance.name, areaOf(profile, guidance)?.name]
    : [countryByCode(profile.countryCode)?.[words.language], guidance.guidanceName];
  return (
    <Section title={t('settings.answers')}>
      <Card kind="list">
        <Row
          small
          first
          title={t('region.short')}
          detail={place.filter(Boolean).join(' · ')}
          action={t('common.change')}
          onPress={() => navigate('EditRegion')}
        />
        {QUESTIONS.map((question) => (
          <Row
            small
            key={question}
            title={t(`questions.${question}.short`)}
            detail={answerInWords(question, profile, today, words)}
            action={t('common.change')}
            onPress={() => navigate('EditAnswer', { question })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function YourDetails() {
  const { t } = useWords();
  const rows = useDetailRows();
  return (
    rows.length > 0 && (
      <Section title={t('settings.details')}>
        <Card kind="list">
          {rows.map(({ key, title, answer, open }, index) => (
            <Row
              small
              key={key}
              first={index === 0}
              title={title}
              detail={answer ?? t('details.notAnswered')}
              action={t(answer ? 'common.change' : 'details.answer')}
              onPress={open}
            />
          ))}
        </Card>
      </Section>
    )
  );
}
