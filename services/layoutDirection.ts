export interface LayoutDirection {
  /** Restarts the app if the direction changes, because React Native reads it only at start-up. */
  applyDirection(isRtl: boolean): Promise<void>;
}
