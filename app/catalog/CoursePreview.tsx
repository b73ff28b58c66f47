import { Image } from 'expo-image';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { PhoneticReading } from '@/components/cards/PhoneticReading';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { isBackRedundant } from '@/domain/cardDisplay';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import { getPreviewImagesContract } from '@/domain/catalog/courseCards';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useIsOnline } from '@/hooks/useIsOnline';

export function CoursePreview({ entry }: { entry: CatalogEntry }): ReactElement {
  const { id: courseId, previewCards, langFrom, langTo } = entry;
  const { t } = useI18n();
  const styles = useStyles();
  const { backend } = useServices();
  const hasImages = previewCards.some((card) => card.imageId);
  // The preview is useful without its images, so a failed request only leaves them out.
  const images = useAsyncResult(
    useCallback(
      async () => (hasImages ? backend.callFunction(getPreviewImagesContract, { courseId }) : null),
      [backend, courseId, hasImages],
    ),
    useIsOnline(),
  );

  return (
    <>
      <SectionHeader title={t('catalog.detail.preview')} />
      <ListGroup>
        {previewCards.map(({ front, back, phoneticReading, imageId }, index) => (
          <View key={index} accessible testID="preview-card" style={styles.card}>
            {!!imageId && images.status !== 'failed' && (
              <View style={styles.imageFrame}>
                <Image
                  source={images.data?.imageUrlsById[imageId]}
                  contentFit="contain"
                  style={styles.image}
                />
              </View>
            )}
            <View style={styles.sides}>
              <AppText variant="bodyStrong" lang={langTo} style={styles.text}>
                {front}
              </AppText>
              <PhoneticReading variant="caption" text={phoneticReading} style={styles.text} />
              {!isBackRedundant({ front, back }, { langFrom, langTo }) && (
                <AppText variant="caption" color="textMuted" lang={langFrom} style={styles.text}>
                  {back}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  imageFrame: { padding: 6, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceRaised },
  image: { width: 40, height: 40 },
  sides: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
}));
