import { useMemo, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { normalizeTitle, type TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import type { TitleAndColor } from '../../../../entities/preset';
import { findPrefillSource, type TitleIndex } from '../../../../entities/suggestions';

/** Keeps its identity. */
export type Prefill = {
  applyTitle: (title: string) => void;
  applySuggestion: (suggestion: TitleAndColor) => void;
  /** Excludes `field` from later prefills. */
  markAsSet: (field: 'color' | 'location') => void;
};

/**
 * Makes the color and the location follow the title. They return to those of `savedDraft` when the title stops
 * matching, as "Art" does on the way to "Art club". A saved location is never replaced.
 */
export const usePrefill = (
  form: UseFormReturn<EventDraft>,
  savedDraft: EventDraft,
  titleIndex: TitleIndex,
): Prefill => {
  const isSetByUser = useRef({ color: false, location: false }).current;
  const suggestedColorRef = useRef<string>(undefined);

  const findSource = (title: string): TimetableEvent | undefined =>
    normalizeTitle(title) === normalizeTitle(savedDraft.title)
      ? undefined
      : findPrefillSource(titleIndex, title, suggestedColorRef.current);

  const fillField = (field: 'title' | 'color' | 'location', value: string) =>
    form.setValue(field, value, { shouldDirty: true, shouldValidate: form.getFieldState(field).invalid });

  const applyTitle = useLatestCallback((title: string) => {
    const source = findSource(title);
    fillField('title', title);
    if (!isSetByUser.color) fillField('color', source?.color ?? suggestedColorRef.current ?? savedDraft.color);
    if (!isSetByUser.location) fillField('location', savedDraft.location || (source?.location ?? ''));
  });

  return useMemo(
    () => ({
      applyTitle,
      applySuggestion: ({ title, color }) => {
        isSetByUser.color = false;
        suggestedColorRef.current = color;
        applyTitle(title);
      },
      markAsSet: (field) => {
        isSetByUser[field] = true;
      },
    }),
    [applyTitle, isSetByUser],
  );
};
