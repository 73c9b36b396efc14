import Svg, { Path, Rect } from 'react-native-svg';

/** The app's icon, as in web/public/icon.svg. It keeps its colours in dark mode. */
export const Mark = () => (
  <Svg width={48} height={48} viewBox="18 18 72 72" fill="none" aria-hidden>
    <Rect x={18} y={18} width={72} height={72} rx={16} fill="#0B5C5C" />
    <Path d="M73.9,52 A20,20 0 1 1 60.8,35.2" stroke="#FAF6EE" {...stroke} />
    <Path d="M45,53.5 L52,60.5 L69.5,40.5" stroke="#F4C56A" {...stroke} />
  </Svg>
);

const stroke = { strokeWidth: 5.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
