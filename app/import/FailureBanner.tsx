import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportFailure } from '@/stores/importStore';

import { useLimitParameters } from './useLimitParameters';

export function FailureBanner({
  failure: { code, rowNumber = 0 },
}: {
  failure: ImportFailure;
}): ReactElement {
  const { t } = useI18n();
  const limits = useLimitParameters();
  return (
    <Banner
      tone="danger"
      title={t('import.errors.title')}
      message={t(`import.errors.${code}`, { ...limits, rowNumber })}
    />
  );
}
