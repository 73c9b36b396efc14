import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useColors } from '../theme';

export type PictureProps = {
  /** What the picture says, for someone who cannot see it. */
  label: string;
};

type Props = PictureProps & { width: number; height: number; children: ReactNode };

/** Fills its container's width. Shapes are outlined like the checks' icons unless they opt out. */
export function Picture({ label, width, height, children }: Props) {
  const { accent } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
        <G
          fill="none"
          stroke={accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
