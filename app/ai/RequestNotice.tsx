import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import type { RefusalReason } from '@/domain/ai/contracts';
import { getRemainingRequestCount } from '@/domain/ai/quota';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useAiQuota } from './useAiQuota';

const LOW_REMAINING_COUNT = 3;

type RequestNoticeProps = {
  refusalReason: RefusalReason | null;
  /** Given while an unanswered recording can be sent again. */
  onRetry?: () => void;
};

/** Shows the most urgent of: no connection, an unanswered request, a quota that is nearly used. */
export function RequestNotice({ refusalReason, onRetry }: RequestNoticeProps): ReactElement | null {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const quota = useAiQuota();

  if (!isOnline && isLargeText) return <Banner tone="warning" message={t('common.offline.title')} />;
  if (!isOnline) return <OfflineBanner message={t('ai.offline.message')} />;
  if (refusalReason || onRetry) {
    const reason = refusalReason ?? 'no_reply';
    const action = onRetry && { label: t('common.retry'), onPress: onRetry };
    return <Banner tone="danger" message={t(`ai.refusals.${reason}`)} action={action} />;
  }
  if (!quota || getRemainingRequestCount(quota) > LOW_REMAINING_COUNT) return null;
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
    >
      {t('ai.quota.remaining', { count: getRemainingRequestCount(quota) })}
    </AppText>
  );
}
