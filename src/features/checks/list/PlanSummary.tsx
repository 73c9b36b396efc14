import { View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { usePlan, useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { Heading, radius, space, Text, themedStyles } from '../../../shared/ui';
import { AllDonePicture } from '../../../shared/ui/pictures/AllDonePicture';
import { NothingYetPicture } from '../../../shared/ui/pictures/NothingYetPicture';
import { timelineOf } from './timeline';
import { TimelineView } from './TimelineView';

const COUNTED = [
  'booked',
  'waiting',
  'answer',
  'covered',
  'followed',
  'choice',
  'declined',
] as const;

/** How things stand, and the coming years. */
export function PlanSummary() {
  const { t } = useWords();
  const styles = useStyles();
  const { kind, counts, firstAge } = usePlan(({ overview }) => overview);
  const wanted = usePlan(({ checks }) => checks).filter(({ declined }) => !declined);
  const stops = timelineOf(
    wanted.map(({ status }) => status),
    useProfile(),
    useToday(),
  );
  const rest =
    kind === 'empty'
      ? firstAge !== null && t('checks.firstAge', { age: firstAge })
      : COUNTED.filter((part) => counts[part] > 0)
          .map((part) => t(`checks.counts.${part}`, { count: counts[part] }))
          .join(' · ');
  const Picture = kind === 'upToDate' ? AllDonePicture : kind === 'empty' && NothingYetPicture;

  return (
    <View style={styles.hero}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Heading level={2} tone="onHero" preset={kind === 'empty' ? 'strong' : 'heading'}>
            {t(`checks.standing.${kind}`, { count: counts.toDo })}
          </Heading>
          {rest ? (
            <Text preset="small" tone="onHero">
              {rest}
            </Text>
          ) : null}
        </View>
        {Picture && (
          <View style={styles.picture}>
            <Picture
              label={t(kind === 'empty' ? 'checks.pictures.empty' : 'checks.pictures.upToDate')}
            />
          </View>
        )}
      </View>
      {stops.some(({ year, checkIds }) => year && checkIds.length > 0) && (
        <TimelineView stops={stops} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s + 2,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2 },
  picture: { width: 80 },
}));
