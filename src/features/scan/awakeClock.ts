const TICK_MS = 250;

/** Time that stands still while the app is too busy to hear the camera, so that a code held in sight does not seem to have left. */
export function awakeClock() {
  let time = 0;
  return {
    now: () => time,
    /** Gives the way to stop. */
    start(): () => void {
      const timer = setInterval(() => (time += TICK_MS), TICK_MS);
      return () => clearInterval(timer);
    },
  };
}
