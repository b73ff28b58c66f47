import { CARD_FILTERS, groupCardsByFilter } from '@/app/cardBrowser/cardFilters';
import { createSchedule, START_TIME } from '@/tests/support/syncFixtures';

function createItem(scheduleFields, isSuspended = false) {
  return { schedule: createSchedule({ dueAt: START_TIME + 1, ...scheduleFields }), isSuspended };
}

test.each([
  ['a card without a review item', null, ['all', 'new']],
  ['a resumed card that was never graded', { schedule: null, isSuspended: false }, ['all', 'new']],
  ['a card due in 1 ms', createItem({}), ['all', 'review']],
  ['a card due now', createItem({ dueAt: START_TIME }), ['all', 'due', 'review']],
  ['a suspended card past its due time', createItem({ dueAt: 0 }, true), ['all', 'suspended']],
  ['a card failed 7 times', createItem({ state: 'learning', lapses: 7 }), ['all', 'learning']],
  ['a card failed 8 times', createItem({ state: 'learning', lapses: 8 }), ['all', 'learning', 'highLapse']],
])('%s passes its filters', (_description, reviewItem, expectedFilters) => {
  const groups = groupCardsByFilter([{ card: { id: 'card-1' }, reviewItem }], START_TIME);

  expect(CARD_FILTERS.filter((filter) => groups[filter].length > 0)).toEqual(expectedFilters);
});
