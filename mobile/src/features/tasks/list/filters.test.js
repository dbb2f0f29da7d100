import { isFiltered, listedStatuses, readFilters, toQuery } from './filters';

test("today runs from one of the device's midnights to the next", () => {
  const query = toQuery(readFilters({ mine: 'true', due: 'today' }), new Date(2027, 2, 28, 23, 30));
  expect(query).toEqual({
    mine: true,
    dueFrom: new Date(2027, 2, 28).toISOString(),
    dueBefore: new Date(2027, 2, 29).toISOString(),
  });
});

test('a mistyped link shows the open tasks, unfiltered', () => {
  const filters = readFilters({ view: 'gantt', due: 'soon', status: 'lost', projectId: '' });
  expect([isFiltered(filters), toQuery(filters), listedStatuses(filters)]).toEqual([
    false,
    {},
    ['todo', 'in_progress', 'review'],
  ]);
});
