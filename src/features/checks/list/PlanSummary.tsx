import { View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { useGuidance, useProfile } from '../../../services/plan';
import { byId } from '../../../shared/content/lookup';
import { useWords } from '../../../shared/i18n';
import type { CheckStatus } from '../../../shared/screening';
import { Heading, radius, space, Text, themedStyles } from '../../../shared/ui';
import { AllDonePicture } from '../../../shared/ui/pictures/AllDonePicture';
import { NothingYetPicture } from '../../../shared/ui/pictures/NothingYetPicture';
import type { overviewOf } from './groups';
import { timelineOf } from './timeline';
import { TimelineView } from './TimelineView';

type Props = { overview: ReturnType<typeof overviewOf>; shown: CheckStatus[] };

/** How things stand, and the coming years. */
export function PlanSummary({ overview, shown }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const stops = timelineOf(shown, useProfile(), useToday());
  const { kind, toDo, firstAge } = overview;
  const rest =
    kind === 'empty'
      ? firstAge !== null && t('checks.firstAge', { age: firstAge })
      : (['upToDate', 'booked', 'toDiscuss'] as const)
          .filter((part) => overview[part] > 0)
          .map((part) => t(`checks.counts.${part}`, { count: overview[part] }))
          .join(' · ');
  // Those beyond cancer are listed far down, so the count alone would point at nothing in view.
  const { checks } = useGuidance();
  const toDos = overview.toDos.map(({ checkId }) => byId(checks, checkId));
  const named = toDos.every(({ group }) => group === 'other') ? toDos.map(({ name }) => name) : [];
  const Picture = kind === 'upToDate' ? AllDonePicture : kind === 'empty' && NothingYetPicture;

  return (
    <View style={styles.hero}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Heading level={2} tone="onHero" preset={kind === 'empty' ? 'strong' : 'title'}>
            {t(`checks.standing.${kind}`, { count: toDo })}
          </Heading>
          {named.length > 0 && (
            <Text preset="smallStrong" tone="onHero">
              {named.join(' · ')}
            </Text>
          )}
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
      {stops.length > 0 && <TimelineView stops={stops} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: space.s + 2,
    paddingHorizontal: space.l,
    paddingTop: space.m + 2,
    paddingBottom: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2 },
  picture: { width: 80 },
}));
