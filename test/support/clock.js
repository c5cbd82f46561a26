/** Runs with real time until it is set; from then on it moves only when told to. */
export function createClock() {
  let fixed = null;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set(instant) {
      fixed = new Date(instant);
    },
    advance(milliseconds) {
      fixed = now().getTime() + milliseconds;
    },
    in: (milliseconds) => new Date(now().getTime() + milliseconds).toISOString(),
  };
}
