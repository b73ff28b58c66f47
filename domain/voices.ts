import { getPrimaryLanguage } from './languages';

/** Speech engines report some languages by a deprecated or a narrower code. */
const LANGUAGE_ALIASES: Readonly<Record<string, string>> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  no: 'nb',
  tl: 'fil',
};

/** Any other language prefers the region that shares its code, as in `de-DE`. */
const PREFERRED_REGIONS: Readonly<Record<string, string>> = { en: 'us', pt: 'br', zh: 'cn' };

/** On iOS this is Cantonese, which would misread Mandarin text. */
const CANTONESE_TAG = 'zh-hk';

function normalizeTag(languageTag: string): string {
  const [language, ...otherSubtags] = languageTag.toLowerCase().split('-');
  return [LANGUAGE_ALIASES[language] ?? language, ...otherSubtags].join('-');
}

/** Returns the entry of `voiceLanguages` that best fits `languageTag`, or null if none speaks its language. */
export function selectVoiceLanguage(voiceLanguages: readonly string[], languageTag: string): string | null {
  const requestedTag = normalizeTag(languageTag);
  const language = getPrimaryLanguage(requestedTag);
  const voiceTags = voiceLanguages.map(normalizeTag);
  const voiceIndex = [
    voiceTags.indexOf(requestedTag),
    voiceTags.indexOf(`${language}-${PREFERRED_REGIONS[language] ?? language}`),
    voiceTags.findIndex((tag) => getPrimaryLanguage(tag) === language && tag !== CANTONESE_TAG),
  ].find((index) => index >= 0);
  return voiceIndex === undefined ? null : voiceLanguages[voiceIndex];
}
