import {
  listChartedReports,
  resolveComparedIds,
  toggleSelection,
} from '../../../src/components/screens/History/historyModel';

function createSummary(id: string, unknownCount: number) {
  return {
    id,
    statusCounts: {
      fail: 0,
      warn: 0,
      unknown: unknownCount,
      pass: 9 - unknownCount,
    },
  };
}

const REPORTS = [
  createSummary('newest', 0),
  createSummary('unread', 9),
  createSummary('oldest', 2),
];

test('the chart runs from oldest to newest and omits a report that read nothing', () => {
  expect(listChartedReports(REPORTS).map(({ id }) => id)).toEqual([
    'oldest',
    'newest',
  ]);
});

test('compared reports are ordered by date, not by selection', () => {
  expect(resolveComparedIds(REPORTS, ['newest', 'oldest'])).toEqual({
    olderId: 'oldest',
    newerId: 'newest',
  });
});

test('one selected report cannot be compared', () => {
  expect(resolveComparedIds(REPORTS, ['newest'])).toBeNull();
});

test('a third selection replaces the first', () => {
  expect(toggleSelection(['first', 'second'], 'third')).toEqual([
    'second',
    'third',
  ]);
});

test('selecting a report again deselects it', () => {
  expect(toggleSelection(['first', 'second'], 'first')).toEqual(['second']);
});
