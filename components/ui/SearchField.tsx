import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = Omit<AppTextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={20} color="textMuted" style={styles.icon} />
      <AppTextInput
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  icon: { marginHorizontal: SPACING.md },
}));
