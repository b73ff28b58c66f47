import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import type { Download } from '@/data/downloads/DownloadManager';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

type DownloadStatusProps = {
  download: Download;
  /** Undefined while unknown, and null for a course that is no longer published. */
  entry: CatalogEntry | null | undefined;
  hasUpdate: boolean;
};

const STATUS_ICONS = {
  none: { name: 'cloud-outline', color: 'textMuted' },
  downloading: { name: 'arrow-down-circle', color: 'accent' },
  ready: { name: 'checkmark-circle', color: 'success' },
  outdated: { name: 'arrow-up-circle', color: 'info' },
  failed: { name: 'alert-circle', color: 'danger' },
  updateFailed: { name: 'alert-circle', color: 'warning' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

/** With less width than this at the default text size, the buttons beside the status wrap below it. */
const MIN_WIDTH = { regular: 140, withError: 220 };

function getStatusName({ download, hasUpdate }: DownloadStatusProps): keyof typeof STATUS_ICONS {
  if (download.state === 'ready' && hasUpdate) return 'outdated';
  return download.state === 'failed' && download.downloadedVersion !== null ? 'updateFailed' : download.state;
}

export function DownloadStatus(props: DownloadStatusProps): ReactElement {
  const { download, entry } = props;
  const { t, formatByteSize, formatPercent } = useI18n();
  const { fontScale } = useWindowDimensions();
  const statusName = getStatusName(props);
  const statusText = t(`downloads.states.${statusName}`);
  const flexBasis = fontScale * (download.errorCode ? MIN_WIDTH.withError : MIN_WIDTH.regular);
  useChangeAnnouncement(statusText);

  function getDetail(): string {
    const size = formatByteSize(download.sizeBytes);
    if (download.errorCode) return t(`downloads.errors.${download.errorCode}`);
    if (download.state === 'downloading') return formatPercent(download.progress);
    if (download.state === 'ready') return t('downloads.storedSize', { size });
    if (entry === null) return t('downloads.errors.withdrawn');
    return entry
      ? t('downloads.estimatedSize', { size: formatByteSize(entry.sizeBytes) })
      : t('downloads.hint');
  }

  return (
    <View accessible style={[styles.status, { flexBasis }]}>
      <Icon {...STATUS_ICONS[statusName]} size={24} />
      <View style={styles.labels}>
        <AppText variant="captionStrong">{statusText}</AppText>
        <AppText variant="caption" color="textMuted">
          {getDetail()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
