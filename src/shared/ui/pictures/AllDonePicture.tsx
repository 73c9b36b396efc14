import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { Picture, type PictureProps } from './Picture';

/** A checklist with one large tick, between two sparkles. */
export function AllDonePicture({ label }: PictureProps) {
  const { accent, accentMid, accentSoft, card, onAccent, sun } = useColors();
  return (
    <Picture label={label} width={96} height={96}>
      <Circle cx={48} cy={48} r={48} fill={accentSoft} stroke="none" />
      <Path
        d="M81 29q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8zM15 51q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6z"
        fill={sun}
        stroke={sun}
        strokeWidth={1.5}
      />
      <Rect x={26} y={22} width={44} height={56} rx={7} fill={card} />
      <Rect x={38} y={17} width={20} height={10} rx={4} fill={accentMid} />
      <Circle cx={48} cy={48} r={12} fill={accent} />
      <Path d="M42 48l4.5 4.5 8-9" stroke={onAccent} strokeWidth={3} />
      <Path d="M39 69h18" stroke={accentMid} strokeWidth={4} />
    </Picture>
  );
}
