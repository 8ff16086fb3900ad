import { PALETTE } from '../../src/entities/color';
import { createDraft, rebaseDraft } from '../../src/entities/eventDraft';
import { buildDraft, buildEvent, buildTiming } from '../builders';

describe('createDraft', () => {
  it('takes the least-used palette color', () => {
    const events = [...PALETTE, PALETTE[0], PALETTE[1]].map(({ color }) => buildEvent({ color }));

    expect(createDraft(buildEvent(), events).color).toBe(PALETTE[2].color);
  });
});

describe('rebaseDraft', () => {
  const previous = buildDraft();

  it('keeps typed text and follows a move', () => {
    const moved = buildDraft({ days: [3], timing: buildTiming('11:00-12:00') });

    expect(rebaseDraft(buildDraft({ notes: 'Quiz' }), previous, moved)).toEqual({ ...moved, notes: 'Quiz' });
  });

  it('prefers a drag to times that were picked before it', () => {
    const draft = buildDraft({ timing: buildTiming('9:00-9:30') });
    const moved = buildDraft({ timing: buildTiming('11:00-12:00') });

    expect(rebaseDraft(draft, previous, moved).timing).toEqual(moved.timing);
  });

  it('keeps picked times when only the day was dragged', () => {
    const draft = buildDraft({ timing: buildTiming('9:00-9:30') });

    expect(rebaseDraft(draft, previous, buildDraft({ days: [3] }))).toEqual({ ...draft, days: [3] });
  });

  it('prefers a typed title to an undone one', () => {
    expect(rebaseDraft(buildDraft({ title: 'Algebra' }), previous, buildDraft({ title: 'Maths' })).title).toBe(
      'Algebra',
    );
  });

  it('follows an undone title that was not edited', () => {
    expect(rebaseDraft(previous, previous, buildDraft({ title: 'Maths' })).title).toBe('Maths');
  });
});
