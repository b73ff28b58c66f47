import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { FieldFrame, useFieldStyles } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { MAX_MESSAGE_LENGTH } from '@/domain/ai/limits';

import type { AiInput } from './useAiInput';

const MAX_INPUT_HEIGHT = 140;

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
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useI18n();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.regular);
  const singleLineHeight = TYPE_SCALE.body.lineHeight * fontScale + 2 * SPACING.sm;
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
          {onMicrophonePress && (
            <IconButton
              icon="mic-outline"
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
  field: { flex: 1, alignItems: 'flex-end', padding: 3, borderRadius: CONTROL_HEIGHT / 2 },
  input: {
    alignSelf: 'center',
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
