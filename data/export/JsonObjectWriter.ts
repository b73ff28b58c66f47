import type { Clock } from '@/services/clock';

export type AppendItems = (items: readonly unknown[]) => Promise<void>;

const ITEMS_PER_CHUNK = 500;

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
      for (let index = 0; index < items.length; index += ITEMS_PER_CHUNK) {
        const lines = items.slice(index, index + ITEMS_PER_CHUNK).map((item) => JSON.stringify(item));
        this.appendText(`${itemSeparator}\n${lines.join(',\n')}`);
        itemSeparator = ',';
        await this.clock.yieldToEventLoop();
      }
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
