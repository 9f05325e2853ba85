/**
 * Only the newest tab runs the app, so two can never hold two sessions or overwrite each other.
 * `lost` resolves when a newer tab takes over in its turn.
 */
export function takeOverFromOtherTabs(): Promise<{ lost: Promise<void> }> {
  return new Promise(onHeld => {
    const lost: Promise<void> = navigator.locks
      .request('ambledoro', { steal: true }, () => new Promise<void>(() => onHeld({ lost })))
      .catch(() => undefined);
  });
}
