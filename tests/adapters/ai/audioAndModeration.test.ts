import { WaveFile } from 'wavefile';

import { createHttpModerator } from '@/functions/src/ai/http/createHttpModerator';
import { createHttpSynthesizer } from '@/functions/src/ai/http/createHttpSynthesizer';
import { createHttpTranscriber } from '@/functions/src/ai/http/createHttpTranscriber';
import { respondWith, startModelEndpoint } from '@/tests/support/ai/modelEndpoint';

function createSignal() {
  return new AbortController().signal;
}

describe('transcription', () => {
  function transcribeAudio(environment) {
    return createHttpTranscriber(environment).transcribeAudio(
      { bytes: Buffer.from('audio'), format: 'm4a', lang: 'nb-NO' },
      createSignal(),
    );
  }

  test('uploads a named, typed file with an ISO 639-1 language', async () => {
    const { environment, requests } = await startModelEndpoint(respondWith({ text: 'Hei' }));

    expect(await transcribeAudio(environment)).toBe('Hei');

    expect(requests).toMatchObject([
      { url: '/v1/audio/transcriptions', headers: { authorization: 'Bearer transcription-key' } },
    ]);
    const { file, ...fields } = Object.fromEntries(await requests[0].body.formData());
    expect(fields).toEqual({ model: 'transcription-model', language: 'no', response_format: 'json' });
    expect([file.name, file.type, await file.text()]).toEqual(['recording.m4a', 'audio/mp4', 'audio']);
  });

  test('sends "languages" instead of "language" if configured', async () => {
    const { environment, requests } = await startModelEndpoint(respondWith({ text: 'Hei' }));

    await transcribeAudio({ ...environment, AI_TRANSCRIPTION_LANGUAGE_FIELD: 'languages' });

    const form = await requests[0].body.formData();
    expect([form.get('languages[]'), form.get('language')]).toEqual(['no', null]);
  });

  test('uploads the file again after a transient failure', async () => {
    const { environment, requests } = await startModelEndpoint(
      respondWith({}, 503),
      respondWith({ text: 'Hei' }),
    );

    expect(await transcribeAudio(environment)).toBe('Hei');
    expect(await (await requests[1].body.formData()).get('file').text()).toBe('audio');
  });

  test.each([
    ['an oversized upload', respondWith({}, 413), '413'],
    ['a response without text', respondWith({}), 'text'],
  ])('rejects %s', async (_description, responder, expectedMessage) => {
    const { environment } = await startModelEndpoint(responder);

    await expect(transcribeAudio(environment)).rejects.toThrow(expectedMessage);
  });
});

describe('speech', () => {
  function respondWithAudio(bytes, contentType = 'audio/mpeg') {
    return respondWith(Buffer.from(bytes), 200, { 'content-type': contentType });
  }

  function synthesizeSpeech(environment) {
    return createHttpSynthesizer(environment).synthesizeSpeech({ text: 'えき', lang: 'ja' }, createSignal());
  }

  test.each([
    [{}, { model: 'speech-model', voice: 'default-voice' }],
    [
      { AI_SPEECH_VOICE_JA: 'ja-voice', AI_SPEECH_MODEL_JA: 'ja-model', AI_SPEECH_LANGUAGE_FIELD: 'lang' },
      { model: 'ja-model', voice: 'ja-voice', lang: 'ja' },
    ],
  ])('with the settings %j sends %j', async (settings, expected) => {
    const { environment, requests } = await startModelEndpoint(respondWithAudio([1, 2, 3]));

    const { bytes } = await synthesizeSpeech({ ...environment, ...settings });

    expect([...bytes]).toEqual([1, 2, 3]);
    expect(requests).toMatchObject([
      { url: '/v1/audio/speech', headers: { authorization: 'Bearer speech-key' } },
    ]);
    expect(await requests[0].body.json()).toEqual({ input: 'えき', response_format: 'mp3', ...expected });
  });

  test('converts one second of WAV to one second of MP3', async () => {
    const wavFile = new WaveFile();
    wavFile.fromScratch(
      1,
      24_000,
      '16',
      Array.from({ length: 24_000 }, (_, index) => Math.round(Math.sin(index / 9) * 9000)),
    );
    const { environment } = await startModelEndpoint(respondWithAudio(wavFile.toBuffer(), 'audio/wav'));

    const { bytes } = await synthesizeSpeech({ ...environment, AI_SPEECH_FORMAT: 'wav' });

    const frameSync = Buffer.from(bytes).readUInt16BE() >> 5;
    expect(frameSync).toBe(0x7ff);
    expect((bytes.length * 8) / 64_000).toBeCloseTo(1, 0);
  });

  test.each([
    ['an empty body', respondWithAudio([]), {}, 'no audio'],
    ['WAV in place of MP3', respondWithAudio([1], 'audio/wav'), {}, 'AI_SPEECH_FORMAT'],
    ['an error with status 200', respondWith({ error: {} }), {}, 'application/json'],
    ['an unknown voice', respondWith({}, 400), {}, '400'],
    [
      'a language without a voice',
      respondWithAudio([1]),
      { AI_SPEECH_VOICE: undefined },
      'AI_SPEECH_VOICE_JA',
    ],
  ])('rejects %s', async (_description, responder, settings, expectedMessage) => {
    const { environment } = await startModelEndpoint(responder);

    await expect(synthesizeSpeech({ ...environment, ...settings })).rejects.toThrow(expectedMessage);
  });
});

describe('moderation', () => {
  function checkContent(environment) {
    return createHttpModerator(environment).isUnsafe(
      [
        { lang: 'es', texts: ['Hola'] },
        { lang: 'en', texts: ['Hello'] },
      ],
      createSignal(),
    );
  }

  test.each([true, false])('reports flagged: %s', async (flagged) => {
    const { environment, requests } = await startModelEndpoint(respondWith({ results: [{ flagged }] }));

    expect(await checkContent(environment)).toBe(flagged);
    expect(requests).toMatchObject([
      { url: '/v1/moderations', headers: { authorization: 'Bearer moderation-key' } },
    ]);
    expect(await requests[0].body.json()).toEqual({ input: 'Hola\nHello', model: 'moderation-model' });
  });

  test.each([
    ['a server without the endpoint', respondWith({}, 404), '404'],
    ['a response without results', respondWith({ results: [] }), 'results'],
  ])('rejects %s', async (_description, responder, expectedMessage) => {
    const { environment } = await startModelEndpoint(responder);

    await expect(checkContent(environment)).rejects.toThrow(expectedMessage);
  });
});
