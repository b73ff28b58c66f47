import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LanguageSheet } from '@/components/pickers/LanguageSheet';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';

type LanguageButtonProps = { label: string; lang: string; onChange: (lang: string) => void };

export function LanguageButton({ label, lang, onChange }: LanguageButtonProps): ReactElement {
  const { getLanguageName } = useI18n();
  const [isPicking, setIsPicking] = useState(false);
  const languageName = getLanguageName(lang);

  return (
    <>
      <Touchable
        accessibilityLabel={`${label}: ${languageName}`}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      >
        <AppText
          variant="small"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
        >
          {label}
        </AppText>
        <AppText
          variant="bodyStrong"
          color="accent"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
        >
          {languageName}
        </AppText>
      </Touchable>
      <LanguageSheet
        title={label}
        value={lang}
        onChange={onChange}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});
