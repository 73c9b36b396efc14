import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors, type Tone } from './theme';

export type Glyph = LucideIcon;

type Props = { glyph: Glyph; tone?: Tone; size?: number };

// In a browser, an SVG beside long text would otherwise be squeezed.
const style = { flexShrink: 0 };

/** Always decorative: the words beside it carry the meaning. */
export const Icon = memo(function Icon({ glyph: Glyph, tone = 'accent', size = 22 }: Props) {
  return <Glyph color={useColors()[tone]} size={size} style={style} aria-hidden />;
});
