// All sizes are in dp.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const SCREEN_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 640;

/** Centres a view and limits its width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
