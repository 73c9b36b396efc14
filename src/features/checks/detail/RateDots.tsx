import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Rate } from '../../../shared/content/schemas/check';
import { useWords } from '../../../shared/i18n';
import { Text, useColors, Wrap } from '../../../shared/ui';

/** A line of no length with round ends is a dot, so each colour is one short path. */
function dots(from: number, to: number, columns: number): string {
  let path = '';
  for (let dot = from; dot < to; dot++) {
    path += `M${(dot % columns) + 0.5} ${Math.floor(dot / columns) + 0.5}h.01`;
  }
  return path;
}

const DOT = { strokeWidth: 0.62, strokeLinecap: 'round' } as const;

/** An official rate, as so many dots out of 100 or 1,000. Those who are spared are rings. */
export function RateDots({ spared = 0, count = 0, outOf, of }: Rate) {
  const { t } = useWords();
  const { accent, attention, accentMid, card } = useColors();
  const columns = outOf === 100 ? 20 : 50;
  const rows = outOf / columns;
  const rate = (amount: number) => t(`test.outOf${outOf}`, { amount });
  const keys = [
    spared > 0 && { ring: true, text: t('test.spared', { count: spared, rate: rate(spared) }) },
    count > 0 && {
      ring: false,
      text: of ? t(`test.still.${of}`, { count, rate: rate(count) }) : rate(count),
    },
  ].filter((key) => key !== false);
  const rings = dots(0, spared, columns);
  return (
    <>
      <View
        role="img"
        aria-label={t('test.dots', { rate: keys.map(({ text }) => text).join('; ') })}
        style={{ aspectRatio: columns / rows }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
          <Path
            d={dots(spared + count, outOf, columns)}
            stroke={accentMid}
            opacity={0.5}
            {...DOT}
          />
          <Path
            d={dots(spared, spared + count, columns)}
            stroke={attention}
            {...DOT}
            strokeWidth={0.9}
          />
          <Path d={rings} stroke={accent} {...DOT} strokeWidth={0.96} />
          <Path d={rings} stroke={card} {...DOT} strokeWidth={0.34} />
        </Svg>
      </View>
      {keys.map(({ ring, text }) => (
        <Wrap key={text} aria-hidden style={{ flexWrap: 'nowrap', columnGap: 6 }}>
          <Svg width={12} height={12}>
            <Circle cx={6} cy={6} r={6} fill={ring ? accent : attention} />
            {ring && <Circle cx={6} cy={6} r={2.2} fill={card} />}
          </Svg>
          <Text preset="smallStrong" tone={ring ? 'accent' : 'attention'} style={{ flex: 1 }}>
            {text}
          </Text>
        </Wrap>
      ))}
    </>
  );
}
