export const FRAME_WIDTH = 640;
export const FRAME_HEIGHT = 360;
export const FRAMES_PER_SECOND = 20;
export const SAMPLE_RATE_HZ = 24_000;

/** The y coordinate of the actors' feet in every set. */
export const GROUND_Y = 335;
