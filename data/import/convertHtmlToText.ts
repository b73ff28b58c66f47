import { Parser } from 'htmlparser2';

import { assertMarkupLimit, MAX_MARKUP_DEPTH, MAX_MARKUP_LENGTH } from './markupLimits';
import { normalizeText } from './normalizeText';

export interface ConvertedText {
  readonly text: string;
  /** True if an image, audio or video reference was removed from the text. */
  readonly hasMedia: boolean;
}

const BLOCK_TAG_PATTERN =
  /^(article|aside|blockquote|br|center|d[dlt]|details|div|figcaption|footer|h[1-6]|header|hr|li|main|[ou]l|p|pre|section|summary|table|tr)$/;
const INVISIBLE_TAGS = new Set(['script', 'style', 'template', 'title', 'button', 'rp', 'svg']);
const MEDIA_TAGS = new Set(['img', 'audio', 'video', 'object']);
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none/i;
const SOUND_TAG_PATTERN = /\[sound:[^[\]]*\]/g;
const SPEECH_TAG_PATTERN = /\[anki:tts[^[\]]*\][^[]*\[\/anki:tts\]/g;

function isHiddenElement(tagName: string, attributes: Record<string, string>): boolean {
  return (
    INVISIBLE_TAGS.has(tagName) || 'hidden' in attributes || HIDDEN_STYLE_PATTERN.test(attributes.style ?? '')
  );
}

function getTagReplacement(tagName: string, position: 'open' | 'close'): string {
  if (BLOCK_TAG_PATTERN.test(tagName)) return '\n';
  if (tagName === 'td' || tagName === 'th') return ' ';
  if (tagName === 'rt') return position === 'open' ? '(' : ')';
  return '';
}

function extractVisibleText(html: string): ConvertedText {
  const parts: string[] = [];
  const elementStack = [{ isHidden: false, isPreformatted: false }];
  let hasMedia = false;

  new Parser({
    onopentag(tagName, attributes) {
      assertMarkupLimit('HTML nesting depth', elementStack.length, MAX_MARKUP_DEPTH);
      const parent = elementStack[elementStack.length - 1];
      const isHidden = parent.isHidden || isHiddenElement(tagName, attributes);
      elementStack.push({ isHidden, isPreformatted: parent.isPreformatted || tagName === 'pre' });
      hasMedia ||= MEDIA_TAGS.has(tagName);
      if (!isHidden) parts.push(getTagReplacement(tagName, 'open'));
    },
    ontext(text) {
      const { isHidden, isPreformatted } = elementStack[elementStack.length - 1];
      if (!isHidden) parts.push(isPreformatted ? text : text.replaceAll('\n', ' '));
    },
    onclosetag(tagName) {
      // The parser also closes a tag that the end of the input interrupted before it was opened.
      if (elementStack.length === 1) return;
      if (!elementStack.pop()?.isHidden) parts.push(getTagReplacement(tagName, 'close'));
    },
  }).end(html);

  return { text: parts.join(''), hasMedia };
}

/** Returns the text that Anki would display for `html`, with one line per block element. */
export function convertHtmlToText(html: string): ConvertedText {
  assertMarkupLimit('HTML length', html.length, MAX_MARKUP_LENGTH);
  const visible = extractVisibleText(html);
  const textWithoutSound = visible.text.replace(SOUND_TAG_PATTERN, '');
  return {
    text: normalizeText(textWithoutSound.replace(SPEECH_TAG_PATTERN, '')),
    hasMedia: visible.hasMedia || textWithoutSound.length < visible.text.length,
  };
}
