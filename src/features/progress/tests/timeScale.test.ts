import { createTimeScale } from '../domain/timeScale';

function createStage(start: string, end: string, forecastEnd = end) {
  return {
    originalStart: null,
    originalEnd: null,
    plannedStart: start,
    plannedEnd: end,
    forecastStart: start,
    forecastEnd,
  };
}

const TEN_DAY_STAGES = [
  createStage('2030-03-01', '2030-03-04'),
  createStage('2030-03-05', '2030-03-10'),
];

test('a span includes both of its dates', () => {
  expect(
    createTimeScale(TEN_DAY_STAGES).getSpan('2030-03-05', '2030-03-10'),
  ).toEqual({ left: 40, width: 60 });
});

test('the scale extends to a late forecast', () => {
  const scale = createTimeScale([
    createStage('2030-03-01', '2030-03-05', '2030-03-10'),
  ]);

  expect(scale.getSpan('2030-03-01', '2030-03-05').width).toBe(50);
});

test('a date is positioned in the middle of its day', () => {
  expect(createTimeScale(TEN_DAY_STAGES).getPosition('2030-03-10')).toBe(95);
});

test.each(['2030-02-28', '2030-03-11'])('%s is outside the scale', date => {
  expect(createTimeScale(TEN_DAY_STAGES).getPosition(date)).toBeNull();
});

test('a tick without room for its label is left out', () => {
  expect(createTimeScale(TEN_DAY_STAGES).ticks.map(tick => tick.left)).toEqual([
    0, 30, 60,
  ]);
});

test('a one-day plan has one tick', () => {
  expect(
    createTimeScale([createStage('2030-03-01', '2030-03-01')]).ticks,
  ).toEqual([{ date: '2030-03-01', left: 0 }]);
});
