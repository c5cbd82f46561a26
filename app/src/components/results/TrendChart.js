import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../constants/theme';
import { useWidth } from '../../hooks/useWidth';
import { shortDate } from '../../utils/dates';
import { withUnit } from '../../utils/results';
import { Across, Text } from '../common';

const HEIGHT = 120;
const INSET = 26;
const LABEL_WIDTH = 36;

function place(points, width) {
  const times = points.map(({ takenAt }) => Date.parse(takenAt));
  // The scale includes zero, so that a small change does not look like a large one.
  const numbers = [0, ...points.map(({ number }) => number)];
  const share = (value, all) =>
    (value - Math.min(...all)) / (Math.max(...all) - Math.min(...all) || 1);

  return points.map((point, index) => ({
    ...point,
    x: INSET + share(times[index], times) * (width - 2 * INSET),
    y: HEIGHT - 8 - share(point.number, numbers) * (HEIGHT - 8 - INSET),
  }));
}

/** The points that have room for their value: this exam's first, then those that crowd no other. */
function labelled(placed, currentId) {
  const chosen = placed.filter(({ id }) => id === currentId);
  for (const point of placed)
    if (chosen.every(({ x }) => Math.abs(x - point.x) >= LABEL_WIDTH)) chosen.push(point);
  return chosen;
}

export function TrendChart({ trend: { analyte, unit, points }, result }) {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const placed = place(points, width);
  const dateOf = ({ takenAt }) => shortDate(takenAt, result.timezone);
  const spoken = points
    .map((point) => `${withUnit({ ...point, unit })} on ${dateOf(point)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`${analyte}: ${spoken}`} onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <Line x2={width} y1={HEIGHT - 8} y2={HEIGHT - 8} stroke={colors.line} />
        <Polyline
          points={placed.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.bright}
          strokeWidth={2}
        />
        {placed.map(({ id, x, y }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={5}
            stroke={colors.bright}
            strokeWidth={2}
            fill={id === result.id ? colors.bright : colors.card}
          />
        ))}
        {labelled(placed, result.id).map(({ id, x, y, value }) => (
          <SvgText
            key={id}
            x={x}
            y={y - 12}
            textAnchor="middle"
            fontFamily="sans-serif"
            fontSize={13}
            fill={colors.text}
          >
            {value}
          </SvgText>
        ))}
      </Svg>
      <Across isSpread>
        <Text kind="secondary">{dateOf(points[0])}</Text>
        <Text kind="secondary">{dateOf(points.at(-1))}</Text>
      </Across>
    </View>
  );
}
