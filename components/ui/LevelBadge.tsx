import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { Level } from '@/domain/level';

import { Badge } from './Badge';

export function LevelBadge({ level }: { level: Level }): ReactElement {
  const { levelColors } = useTheme();
  return <Badge label={level} colorPair={levelColors[level]} />;
}
