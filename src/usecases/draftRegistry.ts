/** `eventId` is set for the draft of an event whose editor is on screen. */
type Draft = { eventId: string | null };

/** The forms that hold unsaved changes, for navigation that starts outside them. */
export type DraftRegistry = {
  /** Returns the function that removes `draft`. */
  addDraft: (draft: Draft) => () => void;
  listDrafts: () => Draft[];
};

export const createDraftRegistry = (): DraftRegistry => {
  const drafts = new Set<Draft>();

  return {
    addDraft: (draft) => {
      drafts.add(draft);
      return () => drafts.delete(draft);
    },
    listDrafts: () => [...drafts],
  };
};
