import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../../../shared/i18n';
import { Text, useColors } from '../../../shared/ui';

/** A line of no length with round ends is a dot, so each colour is one short path. */
function dots(from: number, to: number, columns: number): string {
  let path = '';
  for (let dot = from; dot < to; dot++) {
    path += `M${(dot % columns) + 0.5} ${Math.floor(dot / columns) + 0.5}h.01`;
  }
  return path;
}

/** An official rate, as so many dots out of 100 or 1,000. */
export function RateDots({ count, outOf }: { count: number; outOf: 100 | 1000 }) {
  const { t } = useWords();
  const { attention, accentMid } = useColors();
  const columns = outOf === 100 ? 20 : 50;
  const rows = outOf / columns;
  const label = t(`test.outOf${outOf}`, { amount: count });
  const stroke = { strokeWidth: 0.72, strokeLinecap: 'round' } as const;
  return (
    <>
      <View
        role="img"
        aria-label={t('test.dots', { rate: label })}
        style={{ aspectRatio: columns / rows }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
          <Path d={dots(count, outOf, columns)} stroke={accentMid} opacity={0.6} {...stroke} />
          <Path d={dots(0, count, columns)} stroke={attention} {...stroke} strokeWidth={0.9} />
        </Svg>
      </View>
      <Text preset="smallStrong" tone="attention" aria-hidden>
        {label}
      </Text>
    </>
  );
}
