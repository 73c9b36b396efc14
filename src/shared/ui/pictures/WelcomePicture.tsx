import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { Picture, type PictureProps } from './Picture';

/** A checklist, between a calendar with one day marked and a phone call. */
export function WelcomePicture({ label }: PictureProps) {
  const { accent, accentMid, accentSoft, card, onAccent, sun } = useColors();
  return (
    <Picture label={label} width={342} height={150}>
      <Rect width={342} height={150} rx={14} fill={accentSoft} stroke="none" />

      <G transform="rotate(-6 63 82)">
        <Rect x={25} y={46} width={76} height={72} rx={9} fill={card} stroke="none" />
        <Path d="M25 65V55q0-9 9-9h58q9 0 9 9v10z" fill={accentMid} stroke="none" />
        <Rect x={25} y={46} width={76} height={72} rx={9} />
        <Path d="M25 65h76M44 39v13m38-13v13" />
        <Path
          d="M39 78h.1M55 78h.1M71 78h.1M87 78h.1M39 92h.1M55 92h.1M87 92h.1M39 106h.1M55 106h.1"
          stroke={accentMid}
          strokeWidth={6}
        />
        <Circle cx={71} cy={92} r={7.5} fill={sun} />
      </G>

      <Rect x={122} y={20} width={98} height={116} rx={11} fill={card} />
      <Rect x={152} y={13} width={38} height={14} rx={6} fill={accentMid} />
      <Circle cx={144} cy={51} r={9} fill={accent} />
      <Circle cx={144} cy={81} r={9} fill={accent} />
      <Path d="M139.5 51l3.5 3.5 5.5-6.5M139.5 81l3.5 3.5 5.5-6.5" stroke={onAccent} />
      <Circle cx={144} cy={111} r={9} fill={sun} />
      <Path d="M165 51h39m-39 30h28" stroke={accentMid} strokeWidth={6} />
      <Path d="M165 111h35" strokeWidth={6} />

      <G transform="rotate(6 277 80)">
        <Rect x={246} y={32} width={62} height={96} rx={11} fill={card} />
        <Path d="M270 41h14m-16 78h18" stroke={accentMid} strokeWidth={3} />
        <Path
          d="M262 63h5q2 0 2.5 2l2 6.5q.5 2-1 3.5l-3 2.5q4 8 12 12l2.5-3q1.5-1.5 3.5-1l6.5 2q2 .5 2 2.5v5q0 4-4 4c-17-1-31-15-32-32q0-4 4-4z"
          fill={sun}
        />
        <Path d="M280 69q7 1 8 8m-7-15q13 1 14 14" />
      </G>
    </Picture>
  );
}
