import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

import { FONT_SCALE_STORAGE_KEY } from './fontScaleStorageKey';

/** The shape of react-native-web's Text and TextInput. */
interface ForwardRefComponent {
  render: (props: TextProps & { dataSet?: object }, ref: unknown) => unknown;
}

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/** A browser has no system text size. Applies the one in localStorage, with the limits that a device applies. */
export function emulateFontScale(): void {
  const storedFontScale = localStorage.getItem(FONT_SCALE_STORAGE_KEY);
  if (storedFontScale === null) return;
  const fontScale = Number(storedFontScale);

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref): unknown => {
      // captureScreen shrinks the elements that have this attribute.
      const dataSet = { ...props.dataSet, adjustsFontSize: props.adjustsFontSizeToFit };
      return render({ ...props, dataSet, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
    };
  }
}
