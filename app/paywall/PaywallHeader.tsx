import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaywallTrigger } from '@/app/navigation/routes';
import { IconListItem } from '@/components/IconListItem';
import { AppText } from '@/components/ui/AppText';
import { WaveCard } from '@/components/ui/WaveCard';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { CourseMetadata } from '@/domain/course';
import { useUserData } from '@/hooks/useUserData';

type PaywallHeaderProps = { trigger: PaywallTrigger; course?: CourseMetadata };

export function PaywallHeader({ trigger, course }: PaywallHeaderProps): ReactElement {
  const { t } = useI18n();
  const currentHeading = useUserData((data): PaywallTrigger | 'open_course' => {
    if (trigger !== 'locked_course') return trigger;
    if (!course) return 'settings';
    return hasCourseAccess(course, createAccessContext(data, data.now)) ? 'open_course' : 'locked_course';
  });
  // Fixed at the first render, so that the wording does not change while the paywall closes.
  const [heading] = useState(currentHeading);

  return (
    <WaveCard>
      <IconListItem icon="diamond">
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
          {t('paywall.productName')}
        </AppText>
      </IconListItem>
      <View style={styles.heading}>
        <AppText accessibilityRole="header" variant="title">
          {t(`paywall.headings.${heading}.title`)}
        </AppText>
        <AppText>{t(`paywall.headings.${heading}.message`, { course: course?.title ?? '' })}</AppText>
      </View>
    </WaveCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
