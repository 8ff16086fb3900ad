import { listExportedSeries, listSeriesOutside } from '../../src/entities/exportedSeries';
import { parseRange } from '../builders';

const entry = { title: 'Math', location: '', notes: '', alertOffsets: [10], ...parseRange('9:00-10:00') };
const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-30' };

test('an occurrence that the user edited keeps its edit outside the range', () => {
  const editedEntry = { ...entry, location: 'Hall' };
  const occurrences = [
    { date: '2027-03-15', entry },
    { date: '2027-03-22', entry: editedEntry },
    { date: '2027-03-29', entry },
    { date: '2027-04-05', entry },
  ];

  expect(listSeriesOutside({ occurrences }, APRIL)).toEqual([
    { entry, firstDate: '2027-03-15', weekInterval: 2, occurrenceCount: 2 },
    { entry: editedEntry, firstDate: '2027-03-22', weekInterval: 1, occurrenceCount: 1 },
  ]);
});

test('occurrences form one series in whatever order the device lists them', () => {
  const occurrences = ['2027-03-29', '2027-03-15', '2027-03-22'].map((date) => ({ date, entry }));

  expect(listSeriesOutside({ occurrences }, APRIL)).toEqual([
    { entry, firstDate: '2027-03-15', weekInterval: 1, occurrenceCount: 3 },
  ]);
});

test('the user’s own series is not an export if the marker was pasted into one occurrence', () => {
  const occurrences = [
    { seriesId: 'own', date: '2027-03-15', entry },
    { seriesId: 'own', date: '2027-03-22', entry: { ...entry, notes: '[Sketchweek spring]' } },
  ];

  expect(listExportedSeries(occurrences, 'spring')).toEqual([]);
});
