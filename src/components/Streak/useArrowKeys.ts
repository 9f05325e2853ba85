/**
 * Gives each day the props that let a keyboard move between days. `reveal` brings a date into view,
 * and says whether it can be reached.
 */
export type UseArrowKeys = (
  tabStop: string,
  reveal: (date: string) => boolean,
) => (date: string) => object;

/** Phones move the focus with the arrow keys already. */
export const useArrowKeys: UseArrowKeys = () => () => ({});
