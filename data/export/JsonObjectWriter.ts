import { forEachSlice } from '@/data/collections';
import type { Clock } from '@/services/clock';

export type AppendItems = (items: readonly unknown[]) => Promise<void>;

const ITEMS_PER_SLICE = 500;

/** Writes one JSON object incrementally, with one array item per line. */
export class JsonObjectWriter {
  private readonly appendText: (text: string) => void;
  private readonly clock: Clock;
  private propertySeparator = '';

  constructor(appendText: (text: string) => void, clock: Clock) {
    this.appendText = appendText;
    this.clock = clock;
    appendText('{');
  }

  writeProperties(properties: Record<string, unknown>): void {
    for (const [name, value] of Object.entries(properties)) this.startProperty(name, JSON.stringify(value));
  }

  async writeArray(name: string, produceItems: (appendItems: AppendItems) => Promise<void>): Promise<void> {
    this.startProperty(name, '[');
    let itemSeparator = '';
    await produceItems(async (items) => {
      await forEachSlice(this.clock, items, ITEMS_PER_SLICE, (slice) => {
        this.appendText(`${itemSeparator}\n${slice.map((item) => JSON.stringify(item)).join(',\n')}`);
        itemSeparator = ',';
      });
      await this.clock.yieldToEventLoop();
    });
    this.appendText(']');
  }

  endObject(): void {
    this.appendText('\n}\n');
  }

  private startProperty(name: string, valueText: string): void {
    this.appendText(`${this.propertySeparator}\n${JSON.stringify(name)}: ${valueText}`);
    this.propertySeparator = ',';
  }
}
