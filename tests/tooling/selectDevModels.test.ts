import { fakeChatModel, fakeTranscriber } from '@/dev/functions/scriptedModel/fakeModels';
import { selectDevModels } from '@/dev/functions/selectDevModels';

const CHAT_SETTINGS = { AI_CHAT_BASE_URL: 'https://model.invalid/v1' };

test('npm run dev replaces only the models whose base URL is set', () => {
  const models = selectDevModels({ ...CHAT_SETTINGS, WORDTIDE_ALLOW_REAL_MODELS: 'true' });

  expect(models.chatModel).not.toBe(fakeChatModel);
  expect(models.transcriber).toBe(fakeTranscriber);
});

test('any other command keeps the scripted model although a base URL is set', () => {
  expect(selectDevModels(CHAT_SETTINGS).chatModel).toBe(fakeChatModel);
});
