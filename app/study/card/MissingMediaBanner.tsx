import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import type { CardKind } from '@/domain/course';
import { useIsOnline } from '@/hooks/useIsOnline';

export function MissingMediaBanner({ cardKind }: { cardKind: CardKind }): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const mediaKind = cardKind === 'video' ? 'video' : 'image';

  return (
    <Banner
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      message={t(`study.media.${mediaKind}${isOnline ? 'Failed' : 'Offline'}`)}
    />
  );
}
