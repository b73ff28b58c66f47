import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { FieldFrame, useFieldStyles } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { MAX_MESSAGE_LENGTH } from '@/domain/ai/limits';

import type { AiInput } from './useAiInput';

const MAX_INPUT_HEIGHT = 140;
const INPUT_PADDING = { vertical: 11, horizontal: 14 };

type ComposerProps = Pick<
  AppTextInputProps,
  'lang' | 'placeholder' | 'autoCorrect' | 'autoFocus' | 'onFocus'
> & {
  input: AiInput;
  label: string;
  sendLabel: string;
  /** Without it there is no microphone button. */
  onMicrophonePress?: () => void;
};

export function Composer({
  input,
  label,
  sendLabel,
  onMicrophonePress,
  onFocus,
  placeholder,
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useI18n();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.regular);
  const singleLineHeight = TYPE_SCALE.body.lineHeight * fontScale + 2 * INPUT_PADDING.vertical;
  const length = [...input.draft.trim()].length;
  const error =
    length > MAX_MESSAGE_LENGTH ? t('ai.composer.tooLong', { length, limit: MAX_MESSAGE_LENGTH }) : undefined;

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <View
          style={[
            fieldStyles.control,
            styles.field,
            isFocused && fieldStyles.focused,
            !!error && fieldStyles.invalid,
          ]}
        >
          <View style={styles.inputArea}>
            {/* A multiline input's own placeholder wraps, and takes the direction of the typed language. */}
            {input.draft === '' && (
              <View aria-hidden style={styles.placeholder}>
                <AppText
                  color="textMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
                >
                  {placeholder}
                </AppText>
              </View>
            )}
            <AppTextInput
              {...inputProps}
              testID="ai-input"
              accessibilityLabel={label}
              multiline
              value={input.draft}
              onChangeText={input.setDraft}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={() => setIsFocused(false)}
              style={[styles.input, input.draft === '' && { height: singleLineHeight }]}
            />
          </View>
          {onMicrophonePress && (
            <IconButton
              icon="mic-outline"
              size={46}
              color="accent"
              accessibilityLabel={t('ai.recording.speak')}
              isDisabled={!input.canSend}
              onPress={onMicrophonePress}
            />
          )}
        </View>
        <IconButton
          testID="ai-send"
          icon="arrow-up"
          variant="filled"
          size={CONTROL_HEIGHT}
          accessibilityLabel={sendLabel}
          isDisabled={!input.canSend || length === 0 || !!error}
          onPress={() => input.sendText(input.draft)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1, alignItems: 'flex-end', padding: 2, borderRadius: CONTROL_HEIGHT / 2 },
  inputArea: { flex: 1, alignSelf: 'center', flexDirection: 'row' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingStart: INPUT_PADDING.horizontal,
    pointerEvents: 'none',
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: INPUT_PADDING.horizontal,
    paddingTop: INPUT_PADDING.vertical,
    paddingBottom: INPUT_PADDING.vertical,
  },
});
