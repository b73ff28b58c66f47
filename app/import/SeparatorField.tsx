import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/contexts/I18nContext';

import {
  escapeSeparator,
  findPreset,
  type SeparatorPreset,
  SEPARATORS_BY_PRESET,
  unescapeSeparator,
} from './separatorPresets';

interface SeparatorFieldProps {
  label: string;
  presets: readonly SeparatorPreset[];
  value: string;
  onChange: (separator: string) => void;
}

export function SeparatorField({ label, presets, value, onChange }: SeparatorFieldProps): ReactElement {
  const { t } = useI18n();
  const [selectedPreset, setSelectedPreset] = useState(findPreset(presets, value));

  function selectPreset(preset: SeparatorPreset | undefined): void {
    setSelectedPreset(preset);
    onChange(preset ? SEPARATORS_BY_PRESET[preset] : '');
  }

  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`import.separators.names.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          label={t('import.separators.custom')}
          isSelected={!selectedPreset}
          onPress={() => selectPreset(undefined)}
        />
      </ChipGroup>
      {!selectedPreset && (
        <TextField
          label={label}
          isLabelHidden
          hint={t('import.separators.customHint')}
          value={escapeSeparator(value)}
          onChangeText={(text) => onChange(unescapeSeparator(text))}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FieldFrame>
  );
}
