import { STUDY_LANGUAGES } from '@/domain/languages';

/** Headless Chromium has no voices, so the app would hide every speaker button. Call before opening the app. */
export async function installFakeVoices(page) {
  const voices = STUDY_LANGUAGES.map((lang) => ({ lang, name: lang, voiceURI: lang }));
  await page.addInitScript(`
    speechSynthesis.getVoices = () => ${JSON.stringify(voices)};
    speechSynthesis.speak = (utterance) => utterance.dispatchEvent(new Event('end'));
  `);
}
