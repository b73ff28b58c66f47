/** Colours shared by the characters, props and sets. */
export const INK = '#2b2640';
export const WHITE = '#ffffff';
export const CREAM = '#fff6e3';
export const CORAL = '#ee6352';
export const NAVY = '#27406b';
export const TEAL = '#2a9d9a';
export const YELLOW = '#ffc53d';
export const PINK = '#f7a8b8';
export const WOOD = '#c98d5a';
export const DARK_WOOD = '#8d5a3b';
export const GLASS = '#c9ecf7';
export const LAMPLIGHT = '#ffe49a';
