import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

const schema = z.object({ BASE_URL: z.url(), SIGNING_KEY: z.string().min(32) });

test('names every missing setting', () => {
  expect(() => parseSettings(schema, {})).toThrow(/BASE_URL.*SIGNING_KEY/);
});

test('keeps the value of an invalid setting out of the error', () => {
  expect(() => parseSettings(schema, { SIGNING_KEY: 'short-secret' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('short-secret') }),
  );
});
