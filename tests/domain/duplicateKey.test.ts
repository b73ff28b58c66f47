import { getDuplicateKey } from '@/domain/duplicateKey';

test.each([
  ['la cuchara', '  La  CUCHARA ', true],
  ['caf\u00e9', 'cafe\u0301', true],
  ['si', 'sí', false],
  ['la cuchara', 'cuchara', false],
])('"%s" and "%s" are duplicates: %s', (first, second, expected) => {
  expect(getDuplicateKey(first) === getDuplicateKey(second)).toBe(expected);
});
