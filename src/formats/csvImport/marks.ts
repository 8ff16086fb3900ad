const MARKED_PATTERN = /^(?:[xy1*•✓✔]|yes|true)$/i;
const UNMARKED_PATTERN = /^(?:[n0-]?|no|false)$/i;

/** Some lists mark the column "W" with a "W". */
export const isMark = (cell: string, headerCell: string): boolean => MARKED_PATTERN.test(cell) || cell === headerCell;

export const isUnmarked = (cell: string): boolean => UNMARKED_PATTERN.test(cell);
