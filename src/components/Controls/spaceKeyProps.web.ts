import type { KeyboardEvent } from 'react';

/** react-native-web lets Space press buttons only, but switches and radios need it too. */
export const spaceKeyProps = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    press();
  },
});
