import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { checkPublishedCardCount } from '@/domain/catalog/publishing';
import type { UserCourse } from '@/domain/course';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePublication } from './usePublication';

import { describePublishRefusal } from './describePublishRefusal';
import { PublishSheet } from './PublishSheet';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';

/** Publishes, updates and unpublishes the own course `course`. */
export function PublishControl({ course }: { course: UserCourse }): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const publication = usePublication(course.id);
  const { entry, hasLoadFailed } = publication;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  const [isUnpublishing, setIsUnpublishing] = useState(false);
  const countStatus = checkPublishedCardCount(course.cardCount);

  function startPublishing(): void {
    setHasTriedPublishing(true);
    setIsSheetVisible(countStatus === null);
  }

  async function confirmUnpublishing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('publishing.unpublish.title'),
      message: t('publishing.unpublish.message'),
      confirmLabel: t('publishing.unpublish.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsUnpublishing(true);
    await publication.unpublishCourse().then(
      () => showToast(t('publishing.unpublish.done')),
      () => showToast(t('publishing.errors.failed'), { tone: 'danger' }),
    );
    setIsUnpublishing(false);
  }

  function getSubtitle(): string {
    if (entry) return t('publishing.status.published', { version: entry.version, count: entry.cardCount });
    if (entry === null) return t('publishing.status.private');
    return t(isOnline && !hasLoadFailed ? 'common.loading' : 'publishing.status.unknown');
  }

  return (
    <View style={styles.control}>
      <ListGroup>
        <SwitchRow
          testID="publish-switch"
          icon="globe-outline"
          title={t('publishing.title')}
          subtitle={getSubtitle()}
          value={!!entry}
          isDisabled={isUnpublishing}
          onValueChange={entry ? confirmUnpublishing : startPublishing}
        />
        {entry && (
          <ListRow
            icon="cloud-upload-outline"
            title={t('publishing.publishChanges')}
            subtitle={t('publishing.publishChangesHint')}
            accessibilityLabel={t('publishing.publishChanges')}
            onPress={startPublishing}
          />
        )}
        {entry && (
          <ListRow
            icon="compass-outline"
            title={t('publishing.viewInCatalog')}
            onPress={() => navigation.navigate('CourseDetail', { courseId: entry.id })}
          />
        )}
        {entry === undefined && hasLoadFailed && (
          <ListRow
            icon="refresh"
            title={t('common.retry')}
            trailing={null}
            onPress={publication.reloadEntry}
          />
        )}
      </ListGroup>
      {hasTriedPublishing && countStatus && (
        <Banner
          tone="warning"
          title={describePublishRefusal(t, { status: countStatus })}
          message={t('publishing.currentCardCount', { count: course.cardCount })}
        />
      )}
      <PublishSheet
        isVisible={isSheetVisible}
        publication={publication}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.md },
});
