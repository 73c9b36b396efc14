import { View } from 'react-native';
import { useWords } from '../../../shared/i18n';
import { ADULT_AGE, type CheckStatus } from '../../../shared/screening';
import { Beside, Card, radius, Text, themedStyles } from '../../../shared/ui';
import { ageBands } from './ageBands';

const OLDEST_SHOWN = 90;
const KINDS = ['recommended', 'discuss'] as const;

/** The check's ages as a bar with the person on it. The legend says the same in words. */
export function AgeBar({ status }: { status: CheckStatus }) {
  const { t } = useWords();
  const styles = useStyles();
  const own = ageBands(status);
  const age = status.ageToday;
  const first = Math.min(ADULT_AGE, age);
  const last = Math.max(OLDEST_SHOWN, age + 1);
  const percent = (years: number) => `${(100 * years) / (last - first)}%` as const;
  const you = age + 0.5;
  const bands = KINDS.map((kind) => ({
    kind,
    ranges: own.filter(({ recommendation }) => recommendation === kind),
  })).filter(({ ranges }) => ranges.length > 0);
  if (bands.length === 0) return null;

  return (
    <Card>
      <View style={styles.labelRow}>
        <View style={{ flexGrow: you - first }} />
        <Text preset="smallStrong">{t('ages.you', { count: age })}</Text>
        <View style={{ flexGrow: last - you }} />
      </View>
      <View style={styles.track} aria-hidden>
        {bands.flatMap(({ kind, ranges }) =>
          ranges.map(({ minAge, maxAge }) => (
            <View
              key={minAge}
              style={[
                styles.band,
                styles[kind],
                {
                  left: percent(minAge - first),
                  width: percent((maxAge ?? last - 1) + 1 - minAge),
                },
              ]}
            />
          )),
        )}
        <View style={[styles.marker, { left: percent(you - first) }]} />
      </View>
      {bands.map(({ kind, ranges }) => (
        <Beside key={kind} lead={<View style={[styles.swatch, styles[kind]]} />}>
          <Text preset="small">
            {t(`ages.${kind}`, {
              ages: ranges
                .map(({ minAge, maxAge }) =>
                  t(maxAge === null ? 'ages.from' : 'ages.range', { minAge, maxAge }),
                )
                .join(', '),
            })}
          </Text>
        </Beside>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  labelRow: { flexDirection: 'row' },
  track: { height: 14, marginBottom: 6, borderRadius: 4, backgroundColor: colors.line },
  band: { position: 'absolute', top: 0, bottom: 0 },
  recommended: { backgroundColor: colors.accent },
  discuss: { backgroundColor: colors.accentMid },
  marker: {
    position: 'absolute',
    top: -8,
    width: 10,
    height: 30,
    marginLeft: -5,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  swatch: { width: 14, height: 14, marginTop: 4 },
}));
