import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { Picture, type PictureProps } from './Picture';

/** A calendar with no day marked, and the sun on its page. */
export function NothingYetPicture({ label }: PictureProps) {
  const { accentMid, accentSoft, card, sun } = useColors();
  return (
    <Picture label={label} width={96} height={96}>
      <Circle cx={48} cy={48} r={48} fill={accentSoft} stroke="none" />
      <Rect x={20} y={23} width={56} height={53} rx={7} fill={card} stroke="none" />
      <Path d="M20 36v-6q0-7 7-7h42q7 0 7 7v6z" fill={accentMid} stroke="none" />
      <Rect x={20} y={23} width={56} height={53} rx={7} />
      <Circle cx={48} cy={56} r={7} fill={sun} />
      <Path d="M20 36h56M34 18v10m28-10v10" />
      <Path d="M48 42v2m0 24v2M34 56h2m24 0h2M38 46l1.5 1.5m17 17L58 66m0-20-1.5 1.5m-17 17L38 66" />
    </Picture>
  );
}
