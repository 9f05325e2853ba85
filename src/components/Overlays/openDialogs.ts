let count = 0;

/** An effect, for as long as a dialog is open. */
export function noteOpenDialog(): () => void {
  count += 1;
  return () => void (count -= 1);
}

export const isDialogOpen = (): boolean => count > 0;
