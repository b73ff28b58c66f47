import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';

import { useSegmentPlayer } from './useSegmentPlayer';

type VideoSegmentProps = {
  /** Null while it is being resolved. */
  uri: string | null;
  onError: () => void;
};

export function VideoSegment({ uri, onError }: VideoSegmentProps): ReactElement {
  const { t } = useI18n();
  const { updateVideoOptions } = useStudyActions();
  const { isSlow, hasSubtitles } = useStudyState((state) => state.videoOptions);
  const { player, isLoading, replaySegment } = useSegmentPlayer(uri, isSlow, onError);

  return (
    <>
      <View>
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel={t('study.video.label')}
          style={styles.frame}
        >
          {/* Android's default SurfaceView ignores the card's rounded corners and its swipe transform. */}
          <VideoView
            player={player}
            surfaceType="textureView"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            contentFit="contain"
            style={styles.video}
          />
          {isLoading && <ActivityIndicator color={DARK_THEME.colors.text} style={StyleSheet.absoluteFill} />}
        </View>
        <IconButton
          icon="refresh"
          variant="filled"
          accessibilityLabel={t('study.video.replay')}
          onPress={replaySegment}
          style={styles.replayButton}
        />
      </View>
      <View style={styles.controls}>
        <Chip
          label={t('study.video.slow')}
          icon={isSlow ? 'checkmark' : 'speedometer-outline'}
          isSelected={isSlow}
          onPress={() => updateVideoOptions({ isSlow: !isSlow })}
        />
        <Chip
          label={t('study.video.subtitles')}
          icon={hasSubtitles ? 'checkmark' : 'text'}
          isSelected={hasSubtitles}
          onPress={() => updateVideoOptions({ hasSubtitles: !hasSubtitles })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, backgroundColor: DARK_THEME.colors.background },
  video: { position: 'absolute', width: '100%', height: '100%' },
  replayButton: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
  },
});
