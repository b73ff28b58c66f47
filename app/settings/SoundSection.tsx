import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/contexts/I18nContext';
import { usePreferences } from '@/hooks/usePreferences';

import { SpeechRateRow } from './SpeechRateRow';

export function SoundSection(): ReactElement {
  const { t } = useI18n();
  const { updatePreferences, ...preferences } = usePreferences();

  return (
    <ListGroup>
      <SpeechRateRow />
      <SwitchRow
        icon="volume-high"
        tone="info"
        title={t('settings.autoplay')}
        value={preferences.isAutoplayEnabled}
        onValueChange={(isAutoplayEnabled) => updatePreferences({ isAutoplayEnabled })}
      />
      <SwitchRow
        icon="pulse"
        tone="info"
        title={t('settings.haptics')}
        value={preferences.isHapticsEnabled}
        onValueChange={(isHapticsEnabled) => updatePreferences({ isHapticsEnabled })}
      />
    </ListGroup>
  );
}
