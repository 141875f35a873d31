import { getChartLayout, type ChartData } from './chartLayout';

// The plot spans x from 6 to 306, and y from 78 (0%) to 6 (100%).
const WIDTH = 312;
const data: ChartData = {
  series: [
    { date: '2027-01-01', progress: 0 },
    { date: '2027-01-06', progress: 50 },
  ],
  lastDate: '2027-01-11',
  lastLabel: 'Today',
  targetDate: '2027-01-21',
  finishDate: null,
};

it('draws progress as steps that end today', () => {
  expect(getChartLayout(data, WIDTH).progressPath).toBe('M6 78 H6 V78 H81 V42 H156');
});

it('extends the axis to a forecast after the target date', () => {
  const layout = getChartLayout({ ...data, finishDate: '2027-01-31' }, WIDTH);

  expect(layout).toMatchObject({ targetPoint: { x: 206, y: 6 }, forecastPoint: { x: 306, y: 6 } });
});

it('cuts off a distant forecast and keeps its slope', () => {
  const layout = getChartLayout({ ...data, finishDate: '2027-02-20' }, WIDTH);

  expect(layout.forecastPoint).toEqual({ x: 306, y: 24 });
});

it('omits a label that would overlap another', () => {
  const series = [{ date: '2027-01-11', progress: 0 }];

  const { labels } = getChartLayout({ ...data, series }, WIDTH);

  expect(labels.map((label) => label.text)).toEqual(['Target', 'Today']);
});

it('has finite coordinates on the first day of a goal without a target date', () => {
  const series = [{ date: '2027-01-11', progress: 0 }];

  expect(getChartLayout({ ...data, series, targetDate: null }, WIDTH).lastPoint).toEqual({
    x: 6,
    y: 78,
  });
});
