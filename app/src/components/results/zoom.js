import { Animated } from 'react-native';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

const within = (value, least, most) => Math.min(Math.max(value, least), most);

/** A picture's scale and shift inside its frame. It is drawn through `transform`, with no re-render. */
export function createZoom() {
  const drawn = { scale: new Animated.Value(1), shift: new Animated.ValueXY() };
  let frame = { width: 0, height: 0 };
  let scale = 1;
  let shift = { x: 0, y: 0 };

  function shiftTo(x, y) {
    const [slackX, slackY] = [frame.width, frame.height].map((side) => (side * (scale - 1)) / 2);
    shift = { x: within(x, -slackX, slackX), y: within(y, -slackY, slackY) };
    drawn.shift.setValue(shift);
  }

  /** The point of the frame at (x, y) stays under the fingers. */
  function scaleBy(factor, x = frame.width / 2, y = frame.height / 2) {
    const before = scale;
    scale = within(scale * factor, 1, MAX_SCALE);
    drawn.scale.setValue(scale);

    const follow = (focus, offset) => focus - ((focus - offset) * scale) / before;
    shiftTo(follow(x - frame.width / 2, shift.x), follow(y - frame.height / 2, shift.y));
  }

  return {
    transform: [...drawn.shift.getTranslateTransform(), { scale: drawn.scale }],
    isZoomed: () => scale > 1,
    scaleBy,
    toggle: (x, y) => scaleBy(scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y),
    shiftBy: (x, y) => shiftTo(shift.x + x, shift.y + y),
    onLayout({ nativeEvent }) {
      frame = nativeEvent.layout;
    },
  };
}
