import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createLogoSvg } from '@/constants/logo';

const LOGO_SVG = createLogoSvg({ background: 'rounded' });

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
