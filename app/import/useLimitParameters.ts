import { useI18n } from '@/contexts/I18nContext';
import { IMPORT_LIMITS } from '@/data/import/importLimits';
import { MAX_CARD_NOTE_LENGTH, MAX_CARD_SIDE_LENGTH } from '@/domain/card';

/** The import's limits as translation parameters, for every message that states one. */
export function useLimitParameters(): Record<string, string | number> {
  const { formatByteSize } = useI18n();
  return {
    cardLimit: IMPORT_LIMITS.too_many_cards.maximum,
    textLimit: formatByteSize(IMPORT_LIMITS.text_too_large.maximum),
    packageLimit: formatByteSize(IMPORT_LIMITS.package_too_large.maximum),
    collectionLimit: formatByteSize(IMPORT_LIMITS.collection_too_large.maximum),
    sideLimit: MAX_CARD_SIDE_LENGTH,
    noteLimit: MAX_CARD_NOTE_LENGTH,
  };
}
