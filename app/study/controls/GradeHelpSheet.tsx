import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import { GRADES } from '@/domain/scheduler';

import { GRADE_OPTIONS } from './gradeOptions';

export function GradeHelpSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t, formatNumber } = useI18n();

  return (
    <BottomSheet {...sheetProps} title={t('study.grades.helpTitle')}>
      <AppText color="textMuted">{t('study.grades.helpMessage')}</AppText>
      <ListGroup>
        {GRADES.map((grade) => {
          const { name, tone } = GRADE_OPTIONS[grade];
          return (
            <ListRow
              key={grade}
              leading={<Badge label={formatNumber(grade)} tone={tone} />}
              title={t(`study.grades.${name}.label`)}
              subtitle={t(`study.grades.${name}.description`)}
            />
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}
