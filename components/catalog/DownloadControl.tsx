import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { NO_DOWNLOAD } from '@/data/downloads/DownloadManager';
import type { CourseMetadata } from '@/domain/course';
import { useDownloadAction } from '@/hooks/useDownloadAction';
import { useDownloadsState } from '@/hooks/useDownloadsState';
import { useIsCourseLocked } from '@/hooks/useIsCourseLocked';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DownloadStatus } from './DownloadStatus';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';

/** The action that fetches the course in each state. In the state `ready` it needs a newer version. */
const FETCH_ACTIONS = {
  none: { name: 'download', icon: 'download-outline' },
  failed: { name: 'retry', icon: 'refresh' },
  ready: { name: 'update', icon: 'sync' },
} as const;

/** The state of a catalog course's download, with its actions. */
export function DownloadControl({ course }: { course: CourseMetadata }): ReactElement {
  const { id: courseId, title } = course;
  const { t } = useI18n();
  const { confirm } = useDialog();
  const navigation = useNavigation();
  const runAction = useDownloadAction();
  const isOnline = useIsOnline();
  const isLocked = useIsCourseLocked(course);
  const download = useDownloadsState((state) => state.downloads.get(courseId) ?? NO_DOWNLOAD);
  const entry = useDownloadsState((state) => state.entries.get(courseId));
  const downloadCourse = useDownloadsState((state) => state.downloadCourse);
  const cancelDownload = useDownloadsState((state) => state.cancelDownload);
  const deleteDownload = useDownloadsState((state) => state.deleteDownload);

  const { state, downloadedVersion } = download;
  const isWithdrawn = entry === null;
  const hasUpdate = !isWithdrawn && downloadedVersion !== null && downloadedVersion < course.version;
  const canFetch = !isWithdrawn && state !== 'downloading' && (state !== 'ready' || hasUpdate);
  const fetchAction = canFetch ? FETCH_ACTIONS[state] : null;

  function startDownload(): void {
    if (isLocked) navigation.navigate('Paywall', { trigger: 'locked_course', courseId });
    else void runAction(downloadCourse(course));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('downloads.deleteDialog.title'),
      message: t(isWithdrawn ? 'downloads.deleteDialog.withdrawnMessage' : 'downloads.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(deleteDownload(courseId));
  }

  return (
    <View testID={`download-state-${state}`} style={styles.control}>
      <View style={[styles.row, fetchAction && styles.wrappingRow]}>
        {/* The key keeps a recycled list row from announcing another course's state as a change. */}
        <DownloadStatus key={courseId} download={download} entry={entry} hasUpdate={hasUpdate} />
        <View style={styles.buttons}>
          {fetchAction && (
            <Button
              testID={`${fetchAction.name}-course`}
              variant="secondary"
              size="compact"
              icon={isLocked ? 'lock-closed' : fetchAction.icon}
              label={t(`downloads.actions.${fetchAction.name}`)}
              accessibilityLabel={t(`downloads.actionLabels.${fetchAction.name}`, { title })}
              isDisabled={!isOnline}
              onPress={startDownload}
              style={styles.fetchButton}
            />
          )}
          {state === 'downloading' && (
            <IconButton
              testID="cancel-download"
              icon="close"
              color="textMuted"
              accessibilityLabel={t('downloads.actionLabels.cancel', { title })}
              onPress={() => runAction(cancelDownload(courseId))}
            />
          )}
          {(state === 'ready' || state === 'failed') && (
            <IconButton
              testID="delete-download"
              icon="trash-outline"
              color="textMuted"
              accessibilityLabel={t('downloads.actionLabels.delete', { title })}
              onPress={confirmDeletion}
            />
          )}
        </View>
      </View>
      {state === 'downloading' && (
        <ProgressBar
          height={6}
          progress={download.progress}
          accessibilityLabel={t('downloads.states.downloading')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  fetchButton: { flexShrink: 1 },
});
