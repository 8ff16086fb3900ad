import { isQuotedPrintable } from './quotedPrintable';

/** Joins continued lines and skips empty ones. ical.js does that only for a whole file, which it cannot pause in. */
export function* listContentLines(text: string): Generator<{ line: string; endIndex: number }> {
  const physicalLinePattern = /([^\r\n]*)(?:\r\n?|\n|$)/g;
  let firstLine = '';
  let line = '';
  let followsSoftBreak = false;

  while (physicalLinePattern.lastIndex < text.length) {
    const startIndex = physicalLinePattern.lastIndex;
    const physicalLine = physicalLinePattern.exec(text)?.[1] ?? '';
    const isFolded = physicalLine.startsWith(' ') || physicalLine.startsWith('\t');
    if (!followsSoftBreak && !isFolded && physicalLine !== '') {
      yield { line: line.trim(), endIndex: startIndex };
      firstLine = physicalLine;
      line = '';
    }
    const part: string = isFolded && !followsSoftBreak ? physicalLine.slice(1) : physicalLine;
    followsSoftBreak = part.endsWith('=') && isQuotedPrintable(firstLine);
    line += followsSoftBreak ? part.slice(0, -1) : part;
  }
  yield { line: line.trim(), endIndex: text.length };
}
