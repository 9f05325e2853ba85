const DEFAULT_FONT_PX = 16;

/** The browser's font size setting, which sizes given in pixels would otherwise ignore. */
export const useSystemTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
