import { icons } from '@iconify-json/fluent-emoji-flat';
import type { ReactElement } from 'react';

import { Group } from './primitives';

/** The side of the square in which icons and custom props are drawn. */
export const ICON_SIZE = 32;

export interface IconProps {
  readonly name: string;
  readonly x?: number;
  readonly y?: number;
  readonly size?: number;
}

/** Draws a Fluent Emoji icon centred on (`x`, `y`). */
export function Emoji({ name, x, y, size = ICON_SIZE }: IconProps): ReactElement {
  if (!(name in icons.icons)) {
    throw new Error(`name must be a Fluent Emoji icon; received "${name}".`);
  }
  return (
    <Group x={x} y={y} scale={size / ICON_SIZE}>
      <g
        transform={`translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})`}
        dangerouslySetInnerHTML={{ __html: icons.icons[name].body }}
      />
    </Group>
  );
}
