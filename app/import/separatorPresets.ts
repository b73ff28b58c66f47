export const SEPARATORS_BY_PRESET = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  dash: ' - ',
  newline: '\n',
} as const;

export type SeparatorPreset = keyof typeof SEPARATORS_BY_PRESET;

export const COLUMN_PRESETS: readonly SeparatorPreset[] = ['tab', 'comma', 'semicolon', 'dash'];
export const ROW_PRESETS: readonly SeparatorPreset[] = ['newline', 'semicolon'];

export function findPreset(
  presets: readonly SeparatorPreset[],
  separator: string,
): SeparatorPreset | undefined {
  return presets.find((preset) => SEPARATORS_BY_PRESET[preset] === separator);
}

/** A single-line input cannot hold a tab or a line break, so they are typed as `\t` and `\n`. */
export function escapeSeparator(separator: string): string {
  return separator.replaceAll('\t', '\\t').replaceAll('\n', '\\n');
}

export function unescapeSeparator(text: string): string {
  return text.replaceAll('\\t', '\t').replaceAll('\\n', '\n');
}
