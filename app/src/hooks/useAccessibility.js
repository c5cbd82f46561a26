import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useDevice } from './useSession';

export function useHasLargeText() {
  // The window's dimensions change with the text size, which draws the caller again.
  useWindowDimensions();
  return useDevice().display.fontScale() >= 1.4;
}

export function usePrefersStillness() {
  const [prefersStillness, setPrefersStillness] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setPrefersStillness);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setPrefersStillness);
    return () => changes.remove();
  }, []);
  return prefersStillness;
}

/** Has a screen reader speak a message when it appears. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
