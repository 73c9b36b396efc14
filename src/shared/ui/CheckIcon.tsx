import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Check } from '../content/schemas/check';
import { useColors } from './theme';

type Props = {
  check: Check;
  size?: number;
  /** On its own it is described. Beside the check's name it is decoration. */
  described?: boolean;
  /** Set apart from the icons that it overlaps, on the hero's ground. */
  ringed?: boolean;
};

/** The part of the disc that the drawing's grid takes. */
const DRAWN = 0.8;

export const CheckIcon = memo(function CheckIcon({ check, size = 52, described, ringed }: Props) {
  const { accent, accentMid, accentSoft, hero } = useColors();
  const { fills, lines, description } = check.icon;
  return (
    <View
      {...(described ? { role: 'img', 'aria-label': description } : { 'aria-hidden': true })}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size,
        borderWidth: ringed ? 2 : 0,
        borderColor: hero,
        backgroundColor: accentSoft,
      }}
    >
      <Svg width={size * DRAWN} height={size * DRAWN} viewBox="0 0 48 48">
        <Path d={fills.join('')} fill={accentMid} fillOpacity={0.55} />
        <Path
          d={lines.join('')}
          fill="none"
          stroke={accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
