import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordingTimer } from '@/app/ai/input/RecordingTimer';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { RecordingStore } from '@/stores/ai/recordingStore';

/** Takes the composer's place during a recording. */
export function RecordingBar({ store }: { store: RecordingStore }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { cancelRecording, finishRecording } = store.getState();

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        size={CONTROL_HEIGHT}
        color="textMuted"
        accessibilityLabel={t('ai.recording.cancel')}
        onPress={cancelRecording}
      />
      <RecordingTimer store={store} />
      <IconButton
        icon="arrow-up"
        variant="filled"
        size={CONTROL_HEIGHT}
        accessibilityLabel={t('ai.recording.send')}
        onPress={finishRecording}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
}));
