import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import { SKIP_REASONS, type SkippedRow, type SkipReason } from '@/data/import/importPreview';
import type { ImportSource } from '@/data/import/readImportSource';

import { useLimitParameters } from './useLimitParameters';

interface SkippedRowsSectionProps {
  skippedRows: readonly SkippedRow[];
  format: ImportSource['format'];
}

interface SkippedRowGroup {
  readonly reason: SkipReason;
  readonly rows: readonly SkippedRow[];
}

const MAX_UNVIRTUALIZED_ROW_COUNT = 10;

function groupByReason(skippedRows: readonly SkippedRow[]): SkippedRowGroup[] {
  const groups = SKIP_REASONS.map((reason) => ({
    reason,
    rows: skippedRows.filter((row) => row.reason === reason),
  }));
  return groups.filter(({ rows }) => rows.length > 0);
}

export function SkippedRowsSection({ skippedRows, format }: SkippedRowsSectionProps): ReactElement | null {
  const { t, formatNumber } = useI18n();
  const limits = useLimitParameters();
  const groups = useMemo(() => groupByReason(skippedRows), [skippedRows]);
  const [sheet, setSheet] = useState({ isVisible: false, groupIndex: 0 });
  if (groups.length === 0) return null;
  const sheetGroup = groups[sheet.groupIndex] ?? groups[0];
  const isLongList = sheetGroup.rows.length > MAX_UNVIRTUALIZED_ROW_COUNT;

  function renderRow({ rowNumber, excerpt }: SkippedRow, key?: number): ReactElement {
    return (
      <ListRow
        key={key}
        title={t(`import.skipped.${format}Row`, { number: rowNumber })}
        subtitle={excerpt}
        numberOfLines={2}
        style={styles.sheetRow}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('import.skipped.title')} />
      <ListGroup>
        {groups.map(({ reason, rows }, groupIndex) => (
          <ListRow
            key={reason}
            icon="remove-circle-outline"
            tone="warning"
            title={t(`import.skipped.reasons.${reason}`, limits)}
            value={formatNumber(rows.length)}
            onPress={() => setSheet({ isVisible: true, groupIndex })}
          />
        ))}
      </ListGroup>
      <BottomSheet
        title={t(`import.skipped.reasons.${sheetGroup.reason}`, limits)}
        isVisible={sheet.isVisible}
        isScrollable={!isLongList}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        {isLongList ? (
          <FlashList data={sheetGroup.rows} renderItem={({ item }) => renderRow(item)} />
        ) : (
          <View>{sheetGroup.rows.map(renderRow)}</View>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ sheetRow: { paddingHorizontal: 0 } });
