import type { LayoutDirection } from '@/services/layoutDirection';

const STORAGE_KEY = 'previewDirection';

export function getBrowserDirection(): string {
  return localStorage.getItem(STORAGE_KEY) ?? 'ltr';
}

export function createBrowserLayoutDirection(): LayoutDirection {
  document.dir = getBrowserDirection();
  return {
    async applyDirection(isRtl) {
      const direction = isRtl ? 'rtl' : 'ltr';
      if (direction === getBrowserDirection()) return;
      localStorage.setItem(STORAGE_KEY, direction);
      window.location.reload();
    },
  };
}
