import { createCardIndexer, searchCards } from '@/app/cardBrowser/cardSearch';
import { FakeClock } from '@/dev/fakes/FakeClock';

function createEntry(front, back, otherFields = {}) {
  return { card: { id: front, front, back, example: '', note: '', ...otherFields }, reviewItem: null };
}

const ENTRIES = [
  createEntry('el azúcar', 'sugar', { example: 'Sin azúcar, por favor.' }),
  createEntry('la sartén', 'frying pan', { note: 'Masculine in Mexico' }),
  createEntry('łyżka', 'spoon'),
  createEntry('台所', 'kitchen', { phoneticReading: 'だいどころ' }),
  createEntry('¿Qué?', 'What? (informal)'),
];

function listFronts(cards) {
  return cards.map(({ card }) => card.front);
}

test.each([
  ['AZUCAR', ['el azúcar']],
  ['súgar', ['el azúcar']],
  ['lyzka', ['łyżka']],
  ['favor', ['el azúcar']],
  ['mexico', ['la sartén']],
  [' pan  sarten ', ['la sartén']],
  ['台', ['台所']],
  ['だいどころ', ['台所']],
  ['? (', ['¿Qué?']],
  ['.*', []],
  ['sugar spoon', []],
  ['azucarsugar', []],
])('the query "%s" finds %j', async (query, expectedFronts) => {
  const cards = await createCardIndexer(new FakeClock(0))(ENTRIES);

  expect(listFronts(searchCards(cards, query))).toEqual(expectedFronts);
});

test('an edited card is found by its new text only', async () => {
  const indexCards = createCardIndexer(new FakeClock(0));
  await indexCards([createEntry('la olla', 'pan')]);
  const cards = await indexCards([createEntry('la olla', 'pot')]);

  expect(listFronts(searchCards(cards, 'pot'))).toEqual(['la olla']);
  expect(listFronts(searchCards(cards, 'pan'))).toEqual([]);
});
