export const DURATION_MS = { fast: 180, normal: 240, slow: 320, celebration: 420 } as const;

export const ENTRANCE_STAGGER_MS = 60;

/** Keyframes for Reanimated's `animationName` style. */
export const KEYFRAMES = {
  fadeIn: { from: { opacity: 0 }, to: { opacity: 1 } },
  fadeOut: { from: { opacity: 1 }, to: { opacity: 0 } },
  riseIn: {
    from: { opacity: 0, transform: [{ translateY: 20 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  zoomIn: {
    from: { opacity: 0, transform: [{ scale: 0.94 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  flipOut: {
    from: {
      animationTimingFunction: 'ease-in' as const,
      transform: [{ perspective: 1200 }, { rotateY: '0deg' }],
    },
    to: { transform: [{ perspective: 1200 }, { rotateY: '90deg' }] },
  },
  flipIn: {
    from: { transform: [{ perspective: 1200 }, { rotateY: '-90deg' }] },
    to: { transform: [{ perspective: 1200 }, { rotateY: '0deg' }] },
  },
  enterFromRight: {
    from: { opacity: 0, transform: [{ translateX: 48 }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  },
  enterFromLeft: {
    from: { opacity: 0, transform: [{ translateX: -48 }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  },
  slideIn: {
    from: { opacity: 0, transform: [{ translateY: 160 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  slideOut: {
    from: { opacity: 1, transform: [{ translateY: 0 }] },
    to: { opacity: 0, transform: [{ translateY: 160 }] },
  },
};
