/** A 4 dp scale. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 4, md: 8, lg: 16 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;

/** Reading screens stay this narrow on a tablet. */
export const CONTENT_WIDTH = 720;

export const isTablet = (window: { width: number; height: number }): boolean =>
  Math.min(window.width, window.height) >= 600;
