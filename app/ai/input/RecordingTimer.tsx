import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { MAX_RECORDING_MS } from '@/domain/ai/limits';
import type { RecordingStore } from '@/stores/ai/recordingStore';

function formatSeconds(durationMs: number): string {
  return `0:${String(Math.floor(durationMs / 1000)).padStart(2, '0')}`;
}

export function RecordingTimer({ store }: { store: RecordingStore }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const elapsedMs = useStore(store, (state) => state.elapsedMs ?? 0);
  const times = { elapsed: formatSeconds(elapsedMs), limit: formatSeconds(MAX_RECORDING_MS) };

  return (
    <View testID="recording-timer" style={styles.row}>
      <View style={styles.indicator} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained} style={styles.time}>
        {times.elapsed}
      </AppText>
      <ProgressBar
        progress={elapsedMs / MAX_RECORDING_MS}
        accessibilityLabel={t('ai.recording.timer', times)}
        tone="danger"
        height={4}
        style={styles.bar}
      />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
        {times.limit}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indicator: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
}));
