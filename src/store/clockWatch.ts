/** The two clocks drift a little, and time servers nudge one of them. */
const DRIFT_ALLOWED_MS = 5000;

/** Reads the device clock, and measures against the steady one how far it has been set back. */
export function watchClock(): () => { at: number; setBackMs: number } {
  const read = (): { at: number; uptime: number } => ({
    at: Date.now(),
    uptime: performance.now(),
  });
  let last = read();
  return () => {
    const current = read();
    const lagMs = Math.round(last.at + (current.uptime - last.uptime) - current.at);
    const wasSetBack = current.at < last.at || lagMs > DRIFT_ALLOWED_MS;
    last = current;
    return { at: current.at, setBackMs: wasSetBack ? lagMs : 0 };
  };
}
