import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_KIND_TONES } from '@/app/study/entryKindTones';
import { useStudyState } from '@/app/study/StudyStoreContext';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { ENTRY_KINDS } from '@/domain/studySession/sessionQueue';

export function RemainingCounts(): ReactElement {
  const { t, formatNumber } = useI18n();
  const counts = useStudyState((state) => state.queue.counts);

  return (
    <View style={styles.counts}>
      {ENTRY_KINDS.map((kind) => (
        <View key={kind} accessible style={styles.count}>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
            {t(`study.kinds.${kind}`)}
          </AppText>
          <AppText
            variant="captionStrong"
            color={counts[kind] > 0 ? ENTRY_KIND_TONES[kind] : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {formatNumber(counts[kind])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  count: { flexDirection: 'row', gap: 6 },
});
