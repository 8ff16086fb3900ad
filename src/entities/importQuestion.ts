/** An ambiguity in a file that only the user can resolve. `text` and each option's `label` are shown to the user. */
export type ImportQuestion = { id: string; text: string; options: { value: string; label: string }[] };

/** The chosen option's `value`, by question `id`. */
export type ImportAnswers = Record<string, string>;

export const hasUnansweredQuestion = (questions: ImportQuestion[], answers: ImportAnswers): boolean =>
  questions.some(({ id }) => answers[id] === undefined);
