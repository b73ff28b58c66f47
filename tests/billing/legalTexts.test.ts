import { DAILY_AI_REQUEST_LIMITS } from '@/domain/billing/planLimits';
import terms from '@/legal/termsOfUse.json';

test('the terms state the AI limits that the server enforces', () => {
  const statedLimits = [...JSON.stringify(terms).matchAll(/(\d+) AI requests/g)].map(([, count]) =>
    Number(count),
  );
  expect(statedLimits).toEqual(Object.values(DAILY_AI_REQUEST_LIMITS));
});
