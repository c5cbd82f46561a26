/** Runs with real time until it is set; from then on it moves only when told to. */
export function createClock() {
  let fixed = null;
  const now = () => new Date(fixed ?? Date.now());

  return {
    now,
    in: (milliseconds) => new Date(now().getTime() + milliseconds).toISOString(),
    set(instant) {
      fixed = instant;
    },
    advance(milliseconds) {
      fixed = now().getTime() + milliseconds;
    },
    /** Does something as if at another time. */
    async at(instant, action) {
      const before = fixed;
      fixed = instant;
      return action().finally(() => {
        fixed = before;
      });
    },
  };
}
