import { useState } from 'react';

/** A view's width, 0 until it is laid out, and the `onLayout` that measures it. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A covered screen measures 0, and keeps the width that it had.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
