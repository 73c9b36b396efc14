import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../services/device/clock';
import { useGuidance, useOpenQuestions, usePerson } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { cancersIn, DETAILS, FAMILY_CANCERS, stillMatters, type Detail } from '../../shared/stored';
import { answerInWords, healthInWords, relativesInWords } from '../../shared/wording/answers';

type DetailRow = { key: string; title: string; answer: string | undefined; open: () => void };

/** The further questions that were answered or would change the plan, then what professionals said. */
export function useDetailRows(): DetailRow[] {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { profile, records, choices } = usePerson((person) => person);
  const today = useToday();
  const guidance = useGuidance();
  const open = useOpenQuestions();

  const row = (key: string, title: string, answer: string | undefined): DetailRow[] =>
    (answer ?? open.some((question) => question.key === key))
      ? [{ key, title, answer, open: () => navigate('Details', { key }) }]
      : [];

  const relatives = FAMILY_CANCERS.filter((it) => cancersIn(profile)?.includes(it)).flatMap(
    (cancer) => {
      const given = profile.relativeDetails[cancer];
      const title = t('details.relatives.of', { cancer: t(`cancers.${cancer}.name`) });
      return row(`relatives/${cancer}`, title, given && relativesInWords(given, words));
    },
  );
  const detailRows = (detail: Detail) => [
    ...row(
      open.find(({ about }) => about === detail)?.key ?? detail,
      t(`details.${detail}.short`),
      detail === 'health'
        ? healthInWords(profile, today, guidance, words)
        : answerInWords(detail, profile, today, words),
    ),
    ...(detail === 'relativesHad' ? relatives : []),
  ];

  const lastTests = guidance.checks
    .filter(({ id }) => !records.some(({ checkId }) => checkId === id))
    .flatMap(({ id, name }) => {
      const lastTest = choices.lastTests[id];
      const answer = lastTest && t(`details.lastTest.${lastTest}`);
      return row(`lastTest/${id}`, t('details.lastTest.of', { name }), answer);
    });

  const verdicts = guidance.checks.flatMap(({ id, name }): DetailRow | [] => {
    const said = profile.assessed[id];
    if (!said) return [];
    return {
      key: `verdict/${id}`,
      title: t('verdict.of', { name }),
      answer: t(`verdict.short.${said}`),
      open: () => navigate('Verdict', { checkId: id }),
    };
  });

  return [
    ...DETAILS.filter((detail) => stillMatters(detail, profile)).flatMap(detailRows),
    ...lastTests,
    ...verdicts,
  ];
}
