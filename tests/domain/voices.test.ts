import { selectVoiceLanguage } from '@/domain/voices';

test.each([
  ['es', ['en-US', 'es-MX', 'es-ES'], 'es-ES'],
  ['es', ['es-MX'], 'es-MX'],
  ['es-MX', ['es-ES', 'es-MX'], 'es-MX'],
  ['en', ['en-AU', 'en-US'], 'en-US'],
  ['zh', ['zh-HK', 'zh-TW', 'zh-CN'], 'zh-CN'],
  ['zh', ['zh-HK'], null],
  ['he', ['iw-IL'], 'iw-IL'],
  ['id', ['in-ID'], 'in-ID'],
  ['nb', ['no-NO'], 'no-NO'],
  ['fi', ['fil-PH'], null],
  ['la', [], null],
])('for %s among %j selects %s', (languageTag, voiceLanguages, expectedVoiceLanguage) => {
  expect(selectVoiceLanguage(voiceLanguages, languageTag)).toBe(expectedVoiceLanguage);
});
