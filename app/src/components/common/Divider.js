import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../constants/theme';

// Drawn, since iOS cannot dash a border on one side alone.
export function Divider({ isDashed }) {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={useColors().line}
        strokeWidth={isDashed ? 2 : 1}
        strokeDasharray={isDashed ? '5 4' : undefined}
      />
    </Svg>
  );
}
