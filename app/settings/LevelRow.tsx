import { type ReactElement, useState } from 'react';

import { LevelPicker } from '@/components/pickers/LevelPicker';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import type { Level } from '@/domain/level';

type LevelRowProps = { value: Level; onChange: (level: Level) => void };

export function LevelRow({ value, onChange }: LevelRowProps): ReactElement {
  const { t } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLevel(level: Level): void {
    setIsSheetVisible(false);
    onChange(level);
  }

  return (
    <>
      <ListRow
        icon="ribbon"
        title={t('common.level')}
        subtitle={`${value} · ${t(`common.levels.${value}.name`)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('common.level')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <LevelPicker value={value} onChange={selectLevel} />
      </BottomSheet>
    </>
  );
}
