/** The localStorage key of the browser preview's text size multiplier. */
export const FONT_SCALE_STORAGE_KEY = 'previewFontScale';
