import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useToday } from '../../../services/device/clock';
import { useGuidance } from '../../../services/plan';
import { byId } from '../../../shared/content/lookup';
import { yearOf } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { CheckIcon, column, radius, space, Text, themedStyles } from '../../../shared/ui';
import type { Stop } from './timeline';

const ICON = 36;
const OVERLAP = 10;
const MORE_WIDTH = 20;
const NOW_WIDTH = 76;
/** The page's and the hero's padding, and a little air between the stops. */
const MARGINS = 4 * space.l + 8;

/** How many icons a stop can show before it has to say how many more there are. */
function mostIcons(stops: Stop[], room: number): number {
  const widthOf = ({ year, checkIds: { length } }: Stop, most: number) =>
    Math.max(
      year === null ? NOW_WIDTH : ICON,
      OVERLAP + Math.min(length, most) * (ICON - OVERLAP) + (length > most ? MORE_WIDTH : 0),
    );
  return (
    [4, 3, 2].find((most) => stops.reduce((sum, stop) => sum + widthOf(stop, most), 0) <= room) ?? 1
  );
}

/** It is a picture, whose label grows with the text size in its place. */
const Label = (props: ComponentProps<typeof Text>) => (
  <Text
    tone="onHero"
    allowFontScaling={false}
    style={{ fontSize: 14, lineHeight: 18 }}
    {...props}
  />
);

/** The coming years as a line, with each check above its year. The label says the same in words. */
export function TimelineView({ stops }: { stops: Stop[] }) {
  const { t } = useWords();
  const { checks } = useGuidance();
  const styles = useStyles();
  const most = mostIcons(stops, Math.min(useWindowDimensions().width, column.maxWidth) - MARGINS);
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
    <View
      role="img"
      aria-label={[t('checks.timeline.label'), ...inWords].join(' ')}
      style={styles.stops}
    >
      <View style={styles.line} />
      {stops.flatMap((stop, position) => {
        const skipsYears = (stop.year ?? 0) > (stops[position - 1]?.year ?? thisYear) + 1;
        const more = stop.checkIds.length - most;
        const busy = stop.checkIds.length > 0;
        return [
          skipsYears && <View key={`before ${stop.year}`} style={styles.gap} />,
          <View key={stop.year} style={styles.stop}>
            <View style={styles.icons}>
              {stop.checkIds.slice(0, most).map((id, index) => (
                <View key={id} style={index > 0 && styles.overlapping}>
                  <CheckIcon check={byId(checks, id)} size={ICON} ringed />
                </View>
              ))}
              {more > 0 && <Label preset="captionStrong">{`+${more}`}</Label>}
            </View>
            <View style={[styles.dot, busy && styles.busy, stop.year === null && styles.now]} />
            <Label preset={busy ? 'captionStrong' : 'caption'}>{nameOf(stop)}</Label>
          </View>,
        ];
      })}
    </View>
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
  stop: { alignItems: 'center', gap: GAP },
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
