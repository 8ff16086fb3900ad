import type { ImportAnswers, ImportQuestion } from '../../entities/importQuestion';
import { formatLongDate } from '../../entities/isoDate';
import type { Column } from './columns';
import { type DateOrder, parseDate } from './dateParser';
import { quoteCell } from './table';

const NO_COLUMN_OPTION = { value: 'none', label: 'None of these' };

/** Collects the questions of one reading, and gives their answers. */
export type Questionnaire = {
  questions: ImportQuestion[];
  /** Returns the chosen option's value, or `undefined` if the user has not answered. */
  askChoice: (question: ImportQuestion) => string | undefined;
  /** Returns the chosen column, or `null` if the user chose none or has not answered. */
  askColumn: (id: string, text: string, columns: Column[], isOptional?: boolean) => Column | null;
  /** Asks only if the dates in `cells` can be read both ways, or contradict each other. */
  findDateOrder: (cells: string[]) => DateOrder;
};

/** "“Teacher”, such as “Ms Lee”", or "Column 3, such as …" without a header. */
const describeColumn = ({ index, header, sampleCells: [example] }: Column): string =>
  (header ? quoteCell(header) : `Column ${index + 1}`) + (example ? `, such as ${quoteCell(example)}` : '');

export const createQuestionnaire = (answers: ImportAnswers): Questionnaire => {
  const questions: ImportQuestion[] = [];
  const askChoice: Questionnaire['askChoice'] = (question) => {
    questions.push(question);
    return answers[question.id];
  };

  return {
    questions,
    askChoice,

    askColumn: (id, text, columns, isOptional) => {
      const options = columns.map((column) => ({ value: String(column.index), label: describeColumn(column) }));
      const answer = askChoice({ id, text, options: isOptional ? [...options, NO_COLUMN_OPTION] : options });
      return columns.find(({ index }) => String(index) === answer) ?? null;
    },

    findDateOrder: (cells) => {
      const readings = cells.map((cell) => ({
        cell,
        dayFirst: parseDate(cell, 'dayFirst'),
        monthFirst: parseDate(cell, 'monthFirst'),
      }));
      const showsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
      const showsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
      if (showsDayFirst !== showsMonthFirst) return showsDayFirst ? 'dayFirst' : 'monthFirst';

      const differingReadings = readings.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
      const example =
        differingReadings.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? differingReadings[0];
      if (!example) return 'dayFirst';

      const describeOrder = (label: string, date: string | null) =>
        date ? `${label}: ${formatLongDate(date)}` : label;
      const answer = askChoice({
        id: 'dateOrder',
        text: `Which date is ${quoteCell(example.cell)}?`,
        options: [
          { value: 'dayFirst', label: describeOrder('Day first', example.dayFirst) },
          { value: 'monthFirst', label: describeOrder('Month first', example.monthFirst) },
        ],
      });
      return answer === 'monthFirst' ? 'monthFirst' : 'dayFirst';
    },
  };
};
