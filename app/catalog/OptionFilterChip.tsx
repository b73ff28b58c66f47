import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { OptionCard } from '@/components/ui/OptionCard';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export type FilterChipProps<Value> = {
  name: string;
  /** Null does not restrict the results. */
  value: Value | null;
  isDisabled: boolean;
  onChange: (value: Value | null) => void;
  testID: string;
};

type FilterOption<Value> = { value: Value | null; label: string; leading?: ReactNode };

export function OptionFilterChip<Value>({
  name,
  options,
  value,
  onChange,
  ...chipProps
}: FilterChipProps<Value> & { options: readonly FilterOption<Value>[] }): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unrestrictedOption: FilterOption<Value> = { value: null, label: t('common.all') };
  const selectedOption = options.find((option) => option.value === value) ?? unrestrictedOption;

  function selectValue(selectedValue: Value | null): void {
    setIsSheetVisible(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        {...chipProps}
        label={value === null ? name : selectedOption.label}
        accessibilityLabel={t('catalog.filters.label', { name, value: selectedOption.label })}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title={name} onClose={() => setIsSheetVisible(false)}>
        <View accessibilityRole="radiogroup" style={styles.options}>
          {[unrestrictedOption, ...options].map((option) => (
            <OptionCard
              key={String(option.value)}
              title={option.label}
              leading={!isLargeText && option.leading}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.sm },
});
