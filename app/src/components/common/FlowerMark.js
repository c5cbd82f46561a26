import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { fixed } from '../../constants/theme';

const PETAL_ANGLES = Array.from({ length: 10 }, (_, petal) => petal * 36);

export function FlowerMark({ size = 96 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          cy={-32}
          rx={8.5}
          ry={17}
          fill={fixed.petal}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={19} fill={fixed.white} />
      <Path d="M-10 0H10M0-10V10" stroke={fixed.brand} strokeWidth={7} strokeLinecap="round" />
    </Svg>
  );
}
