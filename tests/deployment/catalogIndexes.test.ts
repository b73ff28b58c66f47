// The emulator answers any query, whereas production refuses one that has no index.
import {
  buildCatalogConditions,
  CATALOG_SORT_FIELD,
  EMPTY_CATALOG_FILTERS,
} from '@/domain/catalog/catalogQuery';
import { indexes } from '@/firestore.indexes.json';

const ACTIVE_FILTERS = {
  searchText: 'travel',
  langTo: 'en',
  langFrom: 'pl',
  series: 'film',
  level: 'A1',
  premium: false,
  source: 'publisher',
  isKidsOnly: true,
};

function listFilterCombinations() {
  return Object.entries(ACTIVE_FILTERS).reduce(
    (combinations, [name, value]) =>
      combinations.flatMap((filters) => [filters, { ...filters, [name]: value }]),
    [EMPTY_CATALOG_FILTERS],
  );
}

function getRequiredIndex({ field, operator }) {
  const indexMode = operator === 'array-contains' ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' };
  return {
    collectionGroup: 'courses',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: field, ...indexMode },
      { fieldPath: CATALOG_SORT_FIELD, order: 'ASCENDING' },
    ],
  };
}

test('each filter adds one condition to that on "published"', () => {
  expect(buildCatalogConditions(ACTIVE_FILTERS)).toHaveLength(Object.keys(EMPTY_CATALOG_FILTERS).length + 1);
});

test('every condition of every filter combination has an index that ends in the sort field', () => {
  const combinations = listFilterCombinations();

  expect(combinations).toHaveLength(256);
  for (const filters of combinations) {
    expect(indexes).toEqual(expect.arrayContaining(buildCatalogConditions(filters).map(getRequiredIndex)));
  }
});
