import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { StudyImage } from './StudyImage';

/** The image's side as a share of the window's height. */
const IMAGE_SIZE_RATIOS = { regular: 0.28, compact: 0.17 };

type ImageSideProps = {
  uri: string | null;
  isUnavailable: boolean;
  /** For the image when it is repeated above the answer. */
  isCompact?: boolean;
  description: string | null;
  lang: string;
  onError: () => void;
  testID?: string;
};

export function ImageSide({
  uri,
  isUnavailable,
  isCompact = false,
  description,
  lang,
  onError,
  testID,
}: ImageSideProps): ReactElement {
  const { t } = useI18n();
  const { height } = useWindowDimensions();
  const size = Math.round(height * IMAGE_SIZE_RATIOS[isCompact ? 'compact' : 'regular']);

  return (
    <View testID={testID} style={styles.side}>
      {isUnavailable ? (
        <IconTile icon="image-outline" tone="neutral" size={72} />
      ) : (
        <StudyImage
          uri={uri}
          size={size}
          accessibilityLabel={description ?? t('study.image.label')}
          onError={onError}
        />
      )}
      {!isCompact && (
        <AppText color="textMuted" align="center">
          {t(isUnavailable ? 'study.image.skip' : 'study.image.question')}
        </AppText>
      )}
      {isCompact && !!description && (
        <AppText color="textMuted" align="center" lang={lang}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { alignItems: 'center', gap: SPACING.md },
});
