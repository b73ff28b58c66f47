import type { ReactElement } from 'react';

import { CUSTOM_PROPS } from './customProps';
import { Emoji, ICON_SIZE, type IconProps } from './Emoji';
import { Group } from './primitives';

/** Draws the custom prop called `name`, or else the Fluent Emoji icon of that name. */
export function Prop({ name, x, y, size = ICON_SIZE }: IconProps): ReactElement {
  return (
    <Group x={x} y={y} scale={size / ICON_SIZE}>
      {CUSTOM_PROPS[name] ?? <Emoji name={name} />}
    </Group>
  );
}
