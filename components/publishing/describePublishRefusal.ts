import { MAX_CATALOG_CARD_COUNT } from '@/domain/catalog/courseCards';
import { MIN_PUBLISHED_CARD_COUNT, type PublishOutcome } from '@/domain/catalog/publishing';
import type { Translate } from '@/locales/createTranslate';

export function describePublishRefusal(
  t: Translate,
  refusal: Exclude<PublishOutcome, { status: 'published' }>,
): string {
  switch (refusal.status) {
    case 'insufficient_card_count':
      return t('publishing.errors.insufficient_card_count', { count: MIN_PUBLISHED_CARD_COUNT });
    case 'too_large':
      return t('publishing.errors.too_large', { count: MAX_CATALOG_CARD_COUNT });
    case 'objectionable_content':
      return t('publishing.errors.objectionable_content', { term: refusal.term });
    default:
      return t(`publishing.errors.${refusal.status}`);
  }
}
