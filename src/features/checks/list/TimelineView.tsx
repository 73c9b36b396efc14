import { View } from 'react-native';
import { useToday } from '../../../services/clock';
import { useGuidance } from '../../../services/person';
import { byId } from '../../../shared/content/lookup';
import { yearOf } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { CheckIcon, InBar, radius, Text, themedStyles } from '../../../shared/ui';
import type { Stop } from './timeline';

const ICON = 36;
const OVERLAP = 10;
/** More than this many in all would not fit a narrow phone, so a crowded stop says how many more. */
const MOST_AT_A_STOP = 3;

/** The coming years as a line, with each check above its year. The label says the same in words. */
export function TimelineView({ stops }: { stops: Stop[] }) {
  const { t } = useWords();
  const { checks } = useGuidance();
  const styles = useStyles();
  const thisYear = yearOf(useToday());
  const nameOf = ({ year, andLater }: Stop) =>
    year === null ? t('checks.timeline.now') : `${year}${andLater ? '+' : ''}`;
  const inWords = stops
    .filter(({ checkIds }) => checkIds.length > 0)
    .map((stop) =>
      t('checks.timeline.stop', {
        when: nameOf(stop),
        checks: stop.checkIds.map((id) => byId(checks, id).shortName).join(', '),
      }),
    );

  return (
    <InBar value>
      <View
        role="img"
        aria-label={[t('checks.timeline.label'), ...inWords].join(' ')}
        style={styles.stops}
      >
        <View style={styles.line} />
        {stops.flatMap((stop, position) => {
          const skipsYears = (stop.year ?? 0) > (stops[position - 1]?.year ?? thisYear) + 1;
          const more = stop.checkIds.length - MOST_AT_A_STOP;
          const busy = stop.checkIds.length > 0;
          return [
            skipsYears && <View key={`before ${stop.year}`} style={styles.gap} />,
            <View key={stop.year} style={styles.stop}>
              <View style={styles.icons}>
                {stop.checkIds.slice(0, MOST_AT_A_STOP).map((id, index) => (
                  <View key={id} style={index > 0 && styles.overlapping}>
                    <CheckIcon check={byId(checks, id)} size={ICON} ringed />
                  </View>
                ))}
                {more > 0 && <Text preset="captionStrong" tone="onHero">{`+${more}`}</Text>}
              </View>
              <View style={[styles.dot, busy && styles.busy, stop.year === null && styles.now]} />
              <Text preset={busy ? 'captionStrong' : 'caption'} tone="onHero">
                {nameOf(stop)}
              </Text>
            </View>,
          ];
        })}
      </View>
    </InBar>
  );
}

const DOT = 12;
const GAP = 5;

const useStyles = themedStyles((colors) => ({
  stops: { flexDirection: 'row', justifyContent: 'space-between' },
  line: {
    position: 'absolute',
    top: ICON + GAP + DOT / 2 - 1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.heroLine,
  },
  /** A break in the line, where years are left out. */
  gap: {
    width: 10,
    height: DOT,
    marginTop: ICON + GAP,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.heroLine,
    backgroundColor: colors.hero,
    transform: [{ skewX: '-20deg' }],
  },
  stop: { alignItems: 'center', gap: GAP, flexShrink: 1 },
  icons: { flexDirection: 'row', alignItems: 'center', height: ICON },
  overlapping: { marginLeft: -OVERLAP },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.heroLine,
    backgroundColor: colors.hero,
  },
  busy: { borderColor: colors.onHero, backgroundColor: colors.onHero },
  now: { borderColor: colors.sun, backgroundColor: colors.sun },
}));
