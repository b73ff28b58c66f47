import { MAX_CARD_SIDE_LENGTH } from '@/domain/card';
import type { Schedule } from '@/domain/scheduler';

import type { ConvertedText } from './convertHtmlToText';
import { fitCardText, splitAtLength } from './fitCardText';
import { assertImportLimit } from './importLimits';
import type { ImportPreview, PreviewCard, SkippedRow, SkipReason } from './importPreview';
import { MarkupLimitError } from './markupLimits';

/** A card as its source has it, before validation. */
export interface CardCandidate {
  readonly sourceKey: string;
  readonly front: ConvertedText;
  readonly back: ConvertedText;
  readonly example?: ConvertedText;
  readonly note?: ConvertedText;
  readonly schedule?: Schedule | null;
  readonly isSuspended?: boolean;
}

const EXCERPT_LENGTH = 80;

/** Validates candidates from any format, and sorts them into cards and skipped rows. */
export class PreviewBuilder {
  private readonly cards: PreviewCard[] = [];
  private readonly skippedRows: SkippedRow[] = [];
  private readonly sourceKeys = new Set<string>();
  private readonly counts = {
    scheduledCount: 0,
    suspendedCount: 0,
    mediaOmittedCount: 0,
    overflowCount: 0,
    truncatedCount: 0,
  };

  /** `rawText` provides the excerpt if the row is skipped before its text has been converted. */
  addRow(
    rowNumber: number,
    convertRow: () => readonly (CardCandidate | SkipReason)[],
    rawText: string = '',
  ): void {
    try {
      for (const result of convertRow()) {
        if (typeof result === 'string') this.skipRow(rowNumber, result, rawText);
        else this.addCandidate(rowNumber, result);
      }
    } catch (error) {
      if (!(error instanceof MarkupLimitError)) throw error;
      this.skipRow(rowNumber, 'unsupported_markup', rawText);
    }
  }

  getPreview(): ImportPreview {
    return { cards: this.cards, skippedRows: this.skippedRows, counts: this.counts };
  }

  private findSkipReason({ sourceKey, front, back }: CardCandidate): SkipReason | null {
    if (front.text === '') return front.hasMedia ? 'media_only' : 'empty_front';
    if (back.text === '') return back.hasMedia ? 'media_only' : 'empty_back';
    if (front.text.length > MAX_CARD_SIDE_LENGTH) return 'front_too_long';
    return this.sourceKeys.has(sourceKey) ? 'duplicate' : null;
  }

  private addCandidate(rowNumber: number, candidate: CardCandidate): void {
    const { sourceKey, front, back, example, note, schedule, isSuspended } = candidate;
    const skipReason = this.findSkipReason(candidate);
    if (skipReason) return this.skipRow(rowNumber, skipReason, front.text || back.text);

    const { text, hasOverflow, isTruncated } = fitCardText({
      front: front.text,
      back: back.text,
      example: example?.text ?? '',
      note: note?.text ?? '',
    });
    this.cards.push({ ...text, sourceKey, schedule, isSuspended });
    this.sourceKeys.add(sourceKey);
    assertImportLimit('too_many_cards', this.cards.length);

    if (schedule) this.counts.scheduledCount += 1;
    if (isSuspended) this.counts.suspendedCount += 1;
    if ([front, back, example, note].some((field) => field?.hasMedia)) this.counts.mediaOmittedCount += 1;
    if (hasOverflow) this.counts.overflowCount += 1;
    if (isTruncated) this.counts.truncatedCount += 1;
  }

  private skipRow(rowNumber: number, reason: SkipReason, text: string): void {
    this.skippedRows.push({ rowNumber, reason, excerpt: splitAtLength(text, EXCERPT_LENGTH)[0] });
  }
}
