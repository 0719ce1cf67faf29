import Svg, {Circle} from 'react-native-svg';
import {useLook} from '../theme';

const RING_RADIUS = 42;
const SIXTH = (2 * Math.PI * RING_RADIUS) / 6;
const ARC = SIXTH * 0.6;

/** Six arcs, one for each discipline, round a dot, the patient. */
export function BrandMark({size}: {size: number}) {
  const {colors} = useLook();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle
        cx={50}
        cy={50}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={11}
        strokeLinecap="round"
        strokeDasharray={[ARC, SIXTH - ARC]}
        strokeDashoffset={ARC / 2}
      />
      <Circle cx={50} cy={50} r={16} fill={colors.markDot} />
    </Svg>
  );
}
