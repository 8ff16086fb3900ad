import { type Column, findNamedColumn, findOnlyColumn, listNamedColumns } from './columns';
import type { Questionnaire } from './questions';

export type TextColumns = Record<'title' | 'location' | 'notes', Column | null>;

export const chooseTextColumns = (textColumns: Column[], { askColumn }: Questionnaire): TextColumns => {
  const namedLocation = findNamedColumn(textColumns, 'location');
  const namedNotes = listNamedColumns(textColumns, 'notes')[0];
  const filledColumns = textColumns.filter((column) => column !== namedLocation && column.sampleCells.length > 0);
  const titleColumns =
    filledColumns.length > 1 ? filledColumns.filter((column) => column !== namedNotes) : filledColumns;
  const title =
    titleColumns.length === 0
      ? null
      : (findNamedColumn(titleColumns, 'title') ??
        findOnlyColumn(titleColumns) ??
        askColumn('title', 'Which column has the titles?', titleColumns));

  const otherColumns = titleColumns.filter((column) => column !== title);
  const namedLocations = listNamedColumns(otherColumns, 'location');
  // Where the headers name the title and no location, the other columns are something else, such as teachers.
  const unnamedColumns = title?.roles.includes('title') ? [] : otherColumns;
  const locationColumns = namedLocations.length > 0 ? namedLocations : unnamedColumns;
  const location =
    namedLocation ??
    (title && locationColumns.length > 0
      ? askColumn('location', 'Which column has the locations?', locationColumns, true)
      : null);

  return { title, location, notes: namedNotes === title ? null : (namedNotes ?? null) };
};
