import { MINUTE } from '@arnika/rules/time';

const IDLE_LIMIT = 15 * MINUTE;

/** Reads the wall clock, since timers stop in the background. Turning that clock back counts as idle. */
export function createIdleClock() {
  let activeAt = Date.now();

  const isIdle = () => Date.now() - activeAt >= IDLE_LIMIT || Date.now() < activeAt - MINUTE;
  function restart() {
    activeAt = Date.now();
  }

  return {
    isIdle,
    restart,
    noteActivity() {
      if (!isIdle()) restart();
    },
  };
}
