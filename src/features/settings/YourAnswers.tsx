import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../services/device/clock';
import { useGuidance, useOpenQuestions, usePerson, useProfile } from '../../services/plan';
import { areaOf } from '../../shared/access';
import { countryByCode } from '../../shared/content/countries';
import { useWords } from '../../shared/i18n';
import { DETAILS, QUESTIONS, stillMatters } from '../../shared/stored';
import { Card, Row, Section } from '../../shared/ui';
import { answerInWords } from '../../shared/wording/answers';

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

/** The follow-up questions: those answered, and those that would change the plan. */
export function YourDetails() {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const { checks } = useGuidance();
  const open = useOpenQuestions();
  const lastTests = usePerson(({ choices }) => choices.lastTests);
  const records = usePerson((person) => person.records);

  const rows = [
    ...DETAILS.filter((detail) => stillMatters(detail, profile)).map((detail) => ({
      key: open.find(({ about }) => about === detail)?.key ?? detail,
      title: t(`details.${detail}.short`),
      answer: answerInWords(detail, profile, today, words),
    })),
    ...checks
      .filter(({ id }) => !records.some(({ checkId }) => checkId === id))
      .map(({ id, name }) => {
        const lastTest = lastTests[id];
        const answer = lastTest ? t(`details.lastTest.${lastTest}`) : undefined;
        return { key: `lastTest/${id}`, title: t('details.lastTest.of', { name }), answer };
      }),
  ].filter(({ key, answer }) => answer ?? open.some((question) => question.key === key));

  return (
    rows.length > 0 && (
      <Section title={t('settings.details')}>
        <Card kind="list">
          {rows.map(({ key, title, answer }, index) => (
            <Row
              small
              key={key}
              first={index === 0}
              title={title}
              detail={answer ?? t('details.notAnswered')}
              action={t(answer ? 'common.change' : 'details.answer')}
              onPress={() => navigate('Details', { key })}
            />
          ))}
        </Card>
      </Section>
    )
  );
}
