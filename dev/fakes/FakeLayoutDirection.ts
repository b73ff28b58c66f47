import type { LayoutDirection } from '@/services/layoutDirection';

export class FakeLayoutDirection implements LayoutDirection {
  isRtl: boolean = false;

  async applyDirection(isRtl: boolean): Promise<void> {
    this.isRtl = isRtl;
  }
}
