/** Only the browser has this shortcut. */
export const useSpaceKey: (onPress: () => void) => void = () => undefined;
