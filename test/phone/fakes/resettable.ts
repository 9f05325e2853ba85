/** A fake's state: fields that a test reads and sets, and `reset()` to start afresh. */
export function resettable<State extends object>(initial: () => State) {
  const state = { ...initial(), reset: (): void => void Object.assign(state, initial()) };
  return state;
}
