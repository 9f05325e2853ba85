/**
 * Calls back inside the user's next tap, and next key press, when a browser allows what it has
 * just refused. Asking twice with the same callback calls it once.
 */
export function atNextTap(callback: () => unknown): void {
  for (const type of ['click', 'keydown']) {
    document.addEventListener(type, callback, { capture: true, once: true });
  }
}
