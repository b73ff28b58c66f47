import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import type { TextSource } from '@/data/import/readImportSource';
import { assignColumnRole } from '@/data/import/text/assignColumnRole';
import { COLUMN_ROLES, type ColumnRole, type TableColumn } from '@/data/import/text/textTable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ImportState } from '@/stores/importStore';

import { TextFormatSection } from './TextFormatSection';

interface ColumnsSectionProps {
  importState: ImportState;
  source: TextSource;
}

const SAMPLE_VALUE_COUNT = 3;
const MAX_UNCOLLAPSED_UNUSED_COUNT = 2;

function formatSampleValues({ sampleValues }: TableColumn): string {
  const filledValues = sampleValues.filter((value) => value !== '');
  return filledValues.slice(0, SAMPLE_VALUE_COUNT).join(' · ').replaceAll('\n', ' ');
}

export function ColumnsSection({ importState, source }: ColumnsSectionProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const [sheet, setSheet] = useState({ isVisible: false, columnIndex: 0 });
  const [isExpanded, setIsExpanded] = useState(false);
  const { columnRoles, table } = source;
  const isUpdating = importState.activity === 'updating';
  const unusedCount = columnRoles.filter((role) => role === 'ignored').length;
  const areUnusedVisible = isExpanded || unusedCount <= MAX_UNCOLLAPSED_UNUSED_COUNT;

  function getColumnName(columnIndex: number): string {
    return table.columns[columnIndex]?.name || t('import.columns.numberedName', { number: columnIndex + 1 });
  }

  function closeSheet(): void {
    setSheet({ ...sheet, isVisible: false });
  }

  function selectRole(role: ColumnRole): Promise<void> {
    closeSheet();
    return importState.setColumnRoles(assignColumnRole(columnRoles, sheet.columnIndex, role));
  }

  return (
    <>
      <SectionHeader title={t('import.columns.title')} />
      <ListGroup>
        {columnRoles.map(
          (role, columnIndex) =>
            (areUnusedVisible || role !== 'ignored') && (
              <ListRow
                key={columnIndex}
                title={getColumnName(columnIndex)}
                subtitle={formatSampleValues(table.columns[columnIndex])}
                value={isLargeText ? t(`import.columns.roles.${role}`) : undefined}
                numberOfLines={1}
                isDisabled={isUpdating}
                onPress={() => setSheet({ isVisible: true, columnIndex })}
                trailing={
                  <>
                    {!isLargeText && (
                      <Badge
                        label={t(`import.columns.roles.${role}`)}
                        tone={role === 'ignored' ? 'neutral' : 'accent'}
                        style={styles.roleBadge}
                      />
                    )}
                    <Icon name="chevron-down" size={18} color="textMuted" />
                  </>
                }
              />
            ),
        )}
        {!areUnusedVisible && (
          <Button
            variant="ghost"
            label={t('import.columns.showUnused', { count: unusedCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <TextFormatSection
        source={source}
        isDisabled={isUpdating}
        onChangeOptions={importState.setTextOptions}
      />
      <BottomSheet title={getColumnName(sheet.columnIndex)} isVisible={sheet.isVisible} onClose={closeSheet}>
        {COLUMN_ROLES.map((role) => (
          <OptionCard
            key={role}
            title={t(`import.columns.roles.${role}`)}
            isSelected={columnRoles[sheet.columnIndex] === role}
            onPress={() => selectRole(role)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ roleBadge: { maxWidth: '45%' } });
