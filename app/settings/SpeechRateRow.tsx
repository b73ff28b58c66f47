import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreferences } from '@/hooks/usePreferences';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/stores/preferencesStore';

/** The slider counts whole steps, because the native controls report fractions with rounding errors. */
const STEPS_PER_UNIT = 10;

export function SpeechRateRow(): ReactElement {
  const { t, locale, formatPercent } = useI18n();
  const { colors } = useTheme();
  const { speechRate, updatePreferences } = usePreferences();
  const playSound = usePlayback((state) => state.playSound);
  // The slider is uncontrolled: a new `value` during a drag would move its thumb.
  const [initialRate] = useState(speechRate);

  return (
    <View>
      <ListRow
        icon="speedometer"
        tone="info"
        title={t('settings.speechRate.title')}
        value={formatPercent(speechRate)}
        style={styles.labels}
      />
      <View style={styles.track}>
        <Slider
          testID="speech-rate-slider"
          accessibilityLabel={t('settings.speechRate.title')}
          accessibilityValue={{ text: formatPercent(speechRate) }}
          minimumValue={MIN_SPEECH_RATE * STEPS_PER_UNIT}
          maximumValue={MAX_SPEECH_RATE * STEPS_PER_UNIT}
          step={1}
          value={initialRate * STEPS_PER_UNIT}
          tapToSeek
          onValueChange={(stepCount) =>
            updatePreferences({ speechRate: Math.round(stepCount) / STEPS_PER_UNIT })
          }
          onSlidingComplete={() => playSound({ text: t('settings.speechRate.sample'), lang: locale })}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { paddingBottom: 0 },
  track: { paddingHorizontal: SPACING.lg },
  slider: { height: MIN_TOUCH_SIZE },
});
