import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';

import { Banner } from './Banner';

type OfflineBannerProps = { message?: string; style?: StyleProp<ViewStyle> };

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement {
  const { t } = useI18n();

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      style={style}
    />
  );
}
