import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/contexts/I18nContext';
import type { TextSource } from '@/data/import/readImportSource';
import type { TextOptions } from '@/data/import/text/textTable';

import { SeparatorField } from './SeparatorField';
import { COLUMN_PRESETS, escapeSeparator, findPreset, ROW_PRESETS } from './separatorPresets';

interface TextFormatSectionProps {
  source: TextSource;
  isDisabled: boolean;
  onChangeOptions: (options: TextOptions) => void;
}

export function TextFormatSection({
  source: { options, table },
  isDisabled,
  onChangeOptions,
}: TextFormatSectionProps): ReactElement {
  const { t } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(table.separators);
  const { columnSeparator } = table.separators;
  const columnPreset = findPreset(COLUMN_PRESETS, columnSeparator);

  function openSheet(): void {
    setDraft(table.separators);
    setIsSheetVisible(true);
  }

  function applyDraft(): void {
    setIsSheetVisible(false);
    if (draft === table.separators) return;
    // An empty custom separator returns to detection.
    onChangeOptions({
      columnSeparator: draft.columnSeparator || undefined,
      rowSeparator: draft.rowSeparator || undefined,
    });
  }

  return (
    <>
      <ListGroup>
        {!table.directives.columnNames && (
          <SwitchRow
            title={t('import.columns.hasHeader')}
            value={table.hasHeader}
            isDisabled={isDisabled}
            onValueChange={(hasHeader) => onChangeOptions({ ...options, hasHeader })}
          />
        )}
        <ListRow
          title={t('import.separators.title')}
          value={
            columnPreset ? t(`import.separators.names.${columnPreset}`) : escapeSeparator(columnSeparator)
          }
          isDisabled={isDisabled}
          onPress={openSheet}
        />
      </ListGroup>
      <BottomSheet
        title={t('import.separators.title')}
        isVisible={isSheetVisible}
        onClose={applyDraft}
        footer={<Button label={t('common.done')} onPress={applyDraft} />}
      >
        <SeparatorField
          label={t('import.separators.betweenColumns')}
          presets={COLUMN_PRESETS}
          value={draft.columnSeparator}
          onChange={(separator) => setDraft({ ...draft, columnSeparator: separator })}
        />
        <SeparatorField
          label={t('import.separators.betweenRows')}
          presets={ROW_PRESETS}
          value={draft.rowSeparator}
          onChange={(separator) => setDraft({ ...draft, rowSeparator: separator })}
        />
      </BottomSheet>
    </>
  );
}
