import Papa from 'papaparse';

import { forEachSlice } from '@/data/collections';
import { BASIC_NOTE_TYPE_NAME } from '@/data/import/text/ankiDirectives';
import { FORMULA_PATTERN } from '@/data/import/text/formulaEscape';
import type { CardText } from '@/domain/card';
import type { Clock } from '@/services/clock';
import type { SharedFile } from '@/services/sharing';

const CARDS_PER_SLICE = 500;
const LINE_END = '\r\n';
/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Anki would import an ordinary header row as a card, so the column names are a directive. */
const DIRECTIVE_LINES = [
  '#separator:comma',
  '#html:false',
  `#notetype:${BASIC_NOTE_TYPE_NAME}`,
  '#columns:Front,Back,Example,Note',
];
const DEFAULT_BASE_NAME = 'wordtide';

function createFileName(title: string): string {
  return `${title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim() || DEFAULT_BASE_NAME}.csv`;
}

export function createCourseCsv(title: string, cards: readonly CardText[], clock: Clock): SharedFile {
  return {
    fileName: createFileName(title),
    mimeType: 'text/csv',
    async writeContent(appendText) {
      appendText(BYTE_ORDER_MARK + DIRECTIVE_LINES.join(LINE_END) + LINE_END);
      await forEachSlice(clock, cards, CARDS_PER_SLICE, (slice) => {
        const rows = slice.map(({ front, back, example, note }) => [front, back, example, note]);
        // Quoting every cell also keeps a front that starts with # from being read as a comment.
        appendText(
          Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END,
        );
      });
    },
  };
}
