import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconListItem } from '@/components/IconListItem';
import { CardHeading } from '@/components/ui/CardHeading';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { createAccessContext } from '@/domain/access';
import { type AccessState, isManagedByStore, listActiveEntitlements } from '@/domain/billing/accessStatus';
import { useAccessStatus } from '@/hooks/useAccessStatus';
import { useBillingActions } from '@/hooks/useBillingActions';
import { useUserData } from '@/hooks/useUserData';
import type { UserDataState } from '@/stores/userDataStore';

import { AccessOptions } from './AccessOptions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

const SYMBOLS: Record<AccessState, { icon: IconName; tone: Tone }> = {
  free: { icon: 'leaf', tone: 'neutral' },
  intro: { icon: 'gift', tone: 'accent' },
  code: { icon: 'ticket', tone: 'accent' },
  trial: { icon: 'diamond', tone: 'accent' },
  subscribed: { icon: 'diamond', tone: 'accent' },
  cancelled: { icon: 'diamond', tone: 'neutral' },
  grace_period: { icon: 'card', tone: 'warning' },
  on_hold: { icon: 'card', tone: 'warning' },
  renewal_unconfirmed: { icon: 'time', tone: 'info' },
};

function countOwnedCourses(data: UserDataState): number {
  const entitlements = listActiveEntitlements(createAccessContext(data, data.now));
  return new Set(entitlements.filter(({ kind }) => kind === 'purchase').map(({ courseId }) => courseId)).size;
}

/** The user's plan and its expiry, with the link to the store or the paywall, the code entry and Restore. */
export function SubscriptionCard(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { state, platform, title, message } = useAccessStatus();
  const { openSubscriptionPage } = useBillingActions();
  const ownedCourseCount = useUserData(countOwnedCourses);

  return (
    <View testID="subscription-card" style={styles.section}>
      <Card>
        <CardHeading {...SYMBOLS[state]} title={title} message={message} />
        {ownedCourseCount > 0 && (
          <IconListItem icon="checkmark-circle">
            <AppText variant="captionStrong">{t('access.ownedCourses', { count: ownedCourseCount })}</AppText>
          </IconListItem>
        )}
        {isManagedByStore(state) ? (
          <Button
            label={t('access.manage')}
            icon="open-outline"
            variant="secondary"
            size="compact"
            onPress={() => openSubscriptionPage(platform)}
          />
        ) : (
          <Button
            label={t('access.seePlans')}
            size="compact"
            onPress={() => navigation.navigate('Paywall', { trigger: 'settings' })}
          />
        )}
      </Card>
      <AccessOptions />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
