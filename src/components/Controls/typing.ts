const THINKING_MS = 10_000;

let lastKeyAt = -Infinity;

export function noteTyping(): void {
  lastKeyAt = Date.now();
}

export function endTyping(): void {
  lastKeyAt = -Infinity;
}

/** Whether the user is in the middle of typing, in any field. */
export const isTyping = (): boolean => Math.abs(Date.now() - lastKeyAt) < THINKING_MS;
