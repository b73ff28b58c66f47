import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentProps, type ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { usePlayback } from '@/hooks/usePlayback';
import { canPlaySound, isSoundActive, type Sound } from '@/stores/playbackStore';

import { IconButton } from './ui/IconButton';

type SpeakerButtonProps = Sound &
  Partial<Pick<ComponentProps<typeof IconButton>, 'accessibilityLabel' | 'size' | 'style' | 'testID'>> & {
    variant?: 'plain' | 'tinted';
  };

/**
 * Plays the sound from its start on each press, and stops it when the button leaves the screen.
 * Renders nothing if there is no `uri` and the device has no voice for `lang`.
 */
export function SpeakerButton({
  text,
  lang,
  uri,
  variant = 'tinted',
  ...buttonProps
}: SpeakerButtonProps): ReactElement | null {
  const { t } = useI18n();
  const { showToast } = useToast();
  const isAvailable = usePlayback((state) => canPlaySound(state, { lang, uri }));
  const isActive = usePlayback((state) => isSoundActive(state, { text, lang }));
  const playSound = usePlayback((state) => state.playSound);
  const stopSound = usePlayback((state) => state.stopSound);

  useFocusEffect(useCallback(() => () => stopSound({ text, lang }), [stopSound, text, lang]));

  async function handlePress(): Promise<void> {
    const outcome = await playSound({ text, lang, uri });
    if (outcome === 'failed') showToast(t('study.audio.failed'), { tone: 'danger' });
  }

  if (!isAvailable) return null;
  return (
    <IconButton
      accessibilityLabel={t('study.audio.play')}
      {...buttonProps}
      icon={isActive ? 'volume-high' : 'volume-medium-outline'}
      variant={variant}
      color="accent"
      onPress={handlePress}
    />
  );
}
