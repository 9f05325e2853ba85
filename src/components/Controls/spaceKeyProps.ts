/** Phones press any focused control with Space already. */
export const spaceKeyProps: (press: () => void) => object = () => ({});
