import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet } from 'react-native';
import { useToday } from '../../services/clock';
import { usageCounts } from '../../services/usage-counts';
import { checks, publisherOf, rules, sourceOf } from '../../shared/content/guidelines';
import { byId } from '../../shared/content/lookup';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { Icon, space, Stack, Text, useCardStyles } from '../../shared/ui';
import { bookingLine, useProgress } from '../where-to-go';
import { StatusSummary } from './StatusSummary';

export function CheckCard({ status }: { status: CheckStatus }) {
  const words = useWords();
  const { navigate } = useNavigation();
  const card = useCardStyles();
  const today = useToday();
  const { checkId } = status;
  const { bookedOn } = useProgress(checkId);
  const publisher = publisherOf(sourceOf(byId(rules, status.ruleId)));
  const open = () => {
    navigate('Check', { checkId });
    void usageCounts.count('check_opened');
  };
  return (
    <Pressable
      role="button"
      onPress={open}
      style={({ pressed }) => [card.card, styles.card, pressed && card.pressed]}
    >
      <Stack gap="xs" style={styles.words}>
        <Text preset="strong">{words.say(checks[checkId].name)}</Text>
        <StatusSummary status={status} />
        {bookedOn && (
          <Text preset="smallStrong" tone="accent">
            {bookingLine(bookedOn, today, words)}
          </Text>
        )}
        <Text preset="small" tone="muted">
          {words.t('checks.source', { body: words.say(publisher.shortName) })}
        </Text>
      </Stack>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.m,
    paddingRight: space.s,
  },
  words: { flex: 1 },
});
