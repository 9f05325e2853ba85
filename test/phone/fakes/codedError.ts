/** A native module's rejection, as JavaScript receives it. */
export const codedError = (code: string, message: string) =>
  Object.assign(new Error(message), { code });
