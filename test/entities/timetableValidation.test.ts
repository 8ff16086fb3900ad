import { SHORT_EVENT_MESSAGE } from '../../src/entities/event';
import { updateEvent } from '../../src/entities/eventEdits';
import { findTimetableError } from '../../src/entities/timetableValidation';
import { buildEvent, buildTimetable, parseRange } from '../builders';

const findErrorAfterChange = (changes) => {
  const event = buildEvent();
  return findTimetableError(updateEvent(buildTimetable({ events: [event] }), event.id, changes), [event]);
};

it('accepts new times of a valid event', () => {
  expect(findErrorAfterChange(parseRange('11:00-12:00'))).toBeNull();
});

it('refuses new times that make a valid event too short', () => {
  expect(findErrorAfterChange(parseRange('11:00-11:04'))).toBe(SHORT_EVENT_MESSAGE);
});

it('checks the other fields that change with the times', () => {
  expect(findErrorAfterChange({ ...parseRange('11:00-12:00'), title: '' })).toBe('Enter a title');
});
