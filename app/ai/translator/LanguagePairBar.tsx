import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/contexts/I18nContext';
import { type LanguagePair, swapLanguages, updateLanguagePair } from '@/domain/ai/translation';

import { LanguageButton } from './LanguageButton';

type LanguagePairBarProps = { value: LanguagePair; onChange: (languagePair: LanguagePair) => void };

export function LanguagePairBar({ value, onChange }: LanguagePairBarProps): ReactElement {
  const { t } = useI18n();

  return (
    <Card isPadded={false} style={styles.bar}>
      <LanguageButton
        label={t('ai.translator.from')}
        lang={value.srcLang}
        onChange={(srcLang) => onChange(updateLanguagePair(value, { srcLang }))}
      />
      <IconButton
        icon="swap-horizontal"
        variant="tinted"
        accessibilityLabel={t('ai.translator.swap')}
        onPress={() => onChange(swapLanguages(value))}
      />
      <LanguageButton
        label={t('ai.translator.to')}
        lang={value.dstLang}
        onChange={(dstLang) => onChange(updateLanguagePair(value, { dstLang }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
});
