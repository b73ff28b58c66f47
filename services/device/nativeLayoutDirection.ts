import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/services/layoutDirection';

export const nativeLayoutDirection: LayoutDirection = {
  async applyDirection(isRtl) {
    // A left-to-right interface on a right-to-left device needs both flags set to false.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) await reloadAppAsync('Layout direction changed');
  },
};
