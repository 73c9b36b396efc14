import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { useGuidance, type CheckView } from '../../../services/plan';
import { usageCounts } from '../../../services/usage-counts';
import { useWords } from '../../../shared/i18n';
import { groupOf, isUpToDate } from '../../../shared/screening';
import {
  CheckIcon,
  Icon,
  Row,
  space,
  Tappable,
  Text,
  textWidth,
  useCardStyles,
} from '../../../shared/ui';
import { bookingLine } from '../../../shared/wording/answers';
import { sourceOf } from '../../../shared/wording/citation';
import { headlineOf } from '../../../shared/wording/explain';
import { StatusChips } from '../StatusChip';

function useCard({ status, appointment, deciding, routes }: CheckView) {
  const words = useWords();
  const { navigate } = useNavigation();
  const today = useToday();
  const { checkId, reason } = status;
  const nextStep = deciding
    ? words.t('details.answerOne')
    : status.waiting
      ? undefined
      : routes.journey.main.nextStep;
  return {
    /** These say less than the next step does. */
    why: deciding || reason === 'noRecord' ? '' : headlineOf(status, today, words),
    action: appointment ? bookingLine(appointment, today, words) : nextStep,
    open() {
      navigate('Check', { checkId });
      void usageCounts.count('check_opened');
    },
  };
}

export const CheckCard = memo(function CheckCard({ view }: { view: CheckView }) {
  const { t } = useWords();
  const card = useCardStyles();
  const guidance = useGuidance();
  const { check, status, appointment } = view;
  const { why, action, open } = useCard(view);
  return (
    <Tappable
      role="button"
      onPress={open}
      style={({ pressed }) => [card.card, styles.card, pressed && card.pressed]}
    >
      <CheckIcon check={check} />
      <View style={styles.words}>
        <Text preset="strong">{check.name}</Text>
        <View style={styles.chips}>
          <StatusChips status={status} booked={Boolean(appointment)} />
          {why ? <Text preset="small">{why}</Text> : null}
        </View>
        {action && (
          <Text preset="smallStrong" tone="accent">
            {action}
          </Text>
        )}
        {status.rule && (
          <Text preset="caption" tone="muted">
            {t('checks.source', { body: sourceOf(status.rule, guidance).publisher.shortName })}
          </Text>
        )}
      </View>
      <View style={styles.chevron}>
        <Icon glyph={ChevronRight} size={20} />
      </View>
    </Tappable>
  );
});

/** A check beyond cancer, or one that is folded away, in two lines. */
export function CheckRow({ view, first }: { view: CheckView; first: boolean }) {
  const { t } = useWords();
  const { check, status } = view;
  const { why, action, open } = useCard(view);
  const chip = t(isUpToDate(status) ? 'chips.upToDate' : `chips.${groupOf(status)}`);
  return (
    <Row
      small
      first={first}
      lead={<CheckIcon check={check} size={40} />}
      title={check.name}
      detail={[chip, status.reason === 'noInterval' ? why : (action ?? why)]
        .filter(Boolean)
        .join(' · ')}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.m,
    paddingRight: 28,
    columnGap: space.m,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(180), gap: 3 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 3 },
  chevron: { position: 'absolute', top: 0, bottom: 0, right: space.s, justifyContent: 'center' },
});
