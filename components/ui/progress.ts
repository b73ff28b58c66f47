import type { AccessibilityProps } from 'react-native';

/** Limits `progress` to the range 0 to 1. NaN, the result of 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(1, Math.max(0, progress));
}

export function getProgressAccessibilityProps(ratio: number, accessibilityLabel: string): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'progressbar',
    accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(ratio * 100),
  };
}
