import { projectSegments } from '../../../src/components/common/LineChart/lineChartModel';

const FRAME = {
  width: 100,
  height: 50,
  inset: 0,
  xRange: [0, 10],
  yRange: [0, 100],
};

test('a null value splits the line into segments', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 5, y: null },
    { x: 10, y: 100 },
  ];
  expect(projectSegments(points, FRAME)).toEqual([
    [{ x: 0, y: 50 }],
    [{ x: 100, y: 0 }],
  ]);
});

test('an empty range centers the point', () => {
  expect(
    projectSegments([{ x: 3, y: 50 }], { ...FRAME, xRange: [3, 3] }),
  ).toEqual([[{ x: 50, y: 25 }]]);
});
