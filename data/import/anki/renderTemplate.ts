import { renderCloze } from '../cloze';
import { assertMarkupLimit, MAX_MARKUP_LENGTH } from '../markupLimits';

export interface TemplateContext {
  readonly side: 'question' | 'answer';
  /** Field HTML by field name. Any other name, such as FrontSide, Tags or Deck, renders as empty. */
  readonly fields: ReadonlyMap<string, string>;
  readonly clozeNumber: number;
}

const TAG_PATTERN = /\{\{([^{}]*)\}\}/;
const BLANK_MARKUP_PATTERN = /<\/?(?:br|div) ?\/?>|\s/gi;
/** Matches ` base[reading]`. The length bounds keep matching linear in the length of the field. */
const FURIGANA_PATTERN = / ?([^ >[\]]{1,30})\[(?!sound:)([^[\]]{1,60})\]/g;

function replaceFurigana(value: string, replacement: string): string {
  return value.replaceAll('&nbsp;', ' ').replace(FURIGANA_PATTERN, replacement);
}

function applyFilter(value: string, filter: string, { side, clozeNumber }: TemplateContext): string {
  const [filterName] = filter.trim().split(' ');
  switch (filterName) {
    case 'cloze': {
      const cloze = renderCloze(value, clozeNumber);
      return cloze.deletedTexts.length > 0 ? cloze[side] : '';
    }
    case 'cloze-only':
      return side === 'answer' ? renderCloze(value, clozeNumber).deletedTexts.join(', ') : '';
    // On the question side Anki shows an input or a link instead of the field's value.
    case 'type':
    case 'hint':
      return side === 'answer' ? `<div>${value}</div>` : '';
    case 'tts':
      return '';
    case 'furigana':
      return replaceFurigana(value, '<ruby>$1<rt>$2</rt></ruby>');
    case 'kanji':
      return replaceFurigana(value, '$1');
    case 'kana':
      return replaceFurigana(value, '$2');
    default:
      return value;
  }
}

/** Renders `filter:filter:Field`. The filter next to the field name applies first. */
function renderReplacement(tag: string, context: TemplateContext): string {
  // The typed answer of a cloze card would repeat the text that {{cloze:Field}} already reveals.
  if (tag.startsWith('type:cloze:')) return '';
  const filters = tag.split(':');
  const fieldValue = context.fields.get(filters.pop()?.trim() ?? '') ?? '';
  assertMarkupLimit('Field length', fieldValue.length, MAX_MARKUP_LENGTH);
  return [...new Set(filters)].reduceRight(
    (value, filter) => applyFilter(value, filter, context),
    fieldValue,
  );
}

function isConditionMet(name: string, { fields, clozeNumber }: TemplateContext): boolean {
  return name === `c${clozeNumber}` || Boolean(fields.get(name)?.replace(BLANK_MARKUP_PATTERN, ''));
}

/** Renders an Anki card template to HTML: field replacements, filters and conditional sections. */
export function renderTemplate(format: string, context: TemplateContext): string {
  const sectionVisibilities: boolean[] = [];
  let html = '';
  // Splitting on a capturing pattern leaves literal text at even indexes and tags at odd ones.
  format.split(TAG_PATTERN).forEach((token, index) => {
    const isVisible = sectionVisibilities.at(-1) ?? true;
    const tag = index % 2 === 1 ? token.trim() : null;
    if (tag?.startsWith('#') || tag?.startsWith('^')) {
      sectionVisibilities.push(
        isVisible && isConditionMet(tag.slice(1).trim(), context) === tag.startsWith('#'),
      );
    } else if (tag?.startsWith('/')) {
      sectionVisibilities.pop();
    } else if (isVisible) {
      html += tag === null ? token : renderReplacement(tag, context);
      assertMarkupLimit('Rendered template length', html.length, MAX_MARKUP_LENGTH);
    }
  });
  return html;
}
