import { Fragment, type ReactElement, type ReactNode } from 'react';

interface GroupProps {
  readonly x?: number;
  readonly y?: number;
  readonly scale?: number;
  readonly degrees?: number;
  readonly isMirrored?: boolean;
  readonly children: ReactNode;
}

export function Group({
  x = 0,
  y = 0,
  scale = 1,
  degrees = 0,
  isMirrored,
  children,
}: GroupProps): ReactElement {
  const scaleX = isMirrored ? -scale : scale;
  return <g transform={`translate(${x} ${y}) scale(${scaleX} ${scale}) rotate(${degrees})`}>{children}</g>;
}

interface StrokeProps {
  readonly d: string;
  readonly color: string;
  readonly width?: number;
}

export function Stroke({ d, color, width = 2 }: StrokeProps): ReactElement {
  return (
    <path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
}

interface RepeatProps {
  readonly count: number;
  readonly children: (index: number) => ReactNode;
}

export function Repeat({ count, children }: RepeatProps): ReactElement {
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children(index)}</Fragment>
      ))}
    </>
  );
}

/** Draws `children` and their reflection across x = 0. */
export function Symmetric({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <Group isMirrored>{children}</Group>
    </>
  );
}
