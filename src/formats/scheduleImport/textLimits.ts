import { eventSchema } from '../../entities/event';
import type { ImportedSchedule } from '../../entities/importedSchedule';
import { shortenText } from '../../entities/textShortening';
import { timetableNameSchema } from '../../entities/timetable';
import { createListNotices } from './messages';

const FIELD_NOTICES = {
  title: 'Long titles were shortened',
  location: 'Long locations were shortened in',
  notes: 'Long notes were shortened in',
};

type TextField = keyof typeof FIELD_NOTICES;

const getMaxLength = (field: TextField): number => eventSchema.shape[field].maxLength ?? Infinity;

/** Shortens each text that is too long to store, and adds notices that say so. */
export const applyTextLimits = (schedule: ImportedSchedule): ImportedSchedule => {
  const { suggestedName, candidates, notices } = schedule;
  const createNotices = (field: TextField): string[] =>
    createListNotices(
      FIELD_NOTICES[field],
      candidates.filter((candidate) => candidate[field].length > getMaxLength(field)).map(({ title }) => title),
    );
  const maxNameLength = timetableNameSchema.maxLength ?? Infinity;
  const nameNotices = (suggestedName ?? '').length > maxNameLength ? ['The timetable’s name was shortened.'] : [];

  return {
    ...schedule,
    suggestedName: suggestedName && shortenText(suggestedName, maxNameLength),
    candidates: candidates.map((candidate) => ({
      ...candidate,
      title: shortenText(candidate.title, getMaxLength('title')),
      location: shortenText(candidate.location, getMaxLength('location')),
      notes: shortenText(candidate.notes, getMaxLength('notes')),
    })),
    notices: [
      ...notices,
      ...nameNotices,
      ...createNotices('title'),
      ...createNotices('location'),
      ...createNotices('notes'),
    ],
  };
};
