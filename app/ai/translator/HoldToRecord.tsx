import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { RecordingTimer } from '@/app/ai/input/RecordingTimer';
import type { AiInput } from '@/app/ai/input/useAiInput';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { DISABLED_STYLE } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

const BUTTON_SIZE = 84;
/** How far the finger may drift from the button without ending the recording. */
const PRESS_RETENTION_OFFSET = 400;

export function HoldToRecord({
  input,
  onTypePress,
}: {
  input: AiInput;
  onTypePress: () => void;
}): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { isRecording, store } = input.recording;
  const { finishRecording } = store.getState();
  const isDisabled = !input.canSend && !isRecording;

  // A screen reader cannot hold, so its activation starts and finishes the recording.
  function toggleRecording(): void {
    if (isRecording) finishRecording();
    else void input.recordAndSend();
  }

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        {isRecording ? (
          <RecordingTimer store={store} />
        ) : (
          <AppText
            variant="captionStrong"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {t('ai.recording.hold')}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Pressable
          testID="hold-to-record"
          accessibilityRole="button"
          accessibilityLabel={t(isRecording ? 'ai.recording.send' : 'ai.recording.hold')}
          accessibilityHint={t('ai.recording.toggleHint')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={toggleRecording}
          onAccessibilityTap={toggleRecording}
          disabled={isDisabled}
          pressRetentionOffset={PRESS_RETENTION_OFFSET}
          onPressIn={input.recordAndSend}
          onPressOut={finishRecording}
          style={({ pressed }) => [
            styles.button,
            pressed && styles.pressed,
            isRecording && styles.recording,
            isDisabled && DISABLED_STYLE,
          ]}
        >
          <Icon name="mic" size={38} color="onAccent" />
        </Pressable>
        <IconButton
          icon="text-outline"
          variant="tinted"
          size={CONTROL_HEIGHT}
          accessibilityLabel={t('ai.recording.type')}
          isDisabled={isRecording}
          onPress={onTypePress}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 20, paddingBottom: SPACING.sm },
  status: { flexDirection: 'row', justifyContent: 'center', minHeight: 24, paddingHorizontal: SPACING.xl },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spacer: { width: CONTROL_HEIGHT },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 7px ${colors.accentSoft}`,
  },
  pressed: { transform: [{ scale: 1.05 }] },
  recording: { backgroundColor: colors.danger, boxShadow: `0 0 0 11px ${colors.dangerSoft}` },
}));
