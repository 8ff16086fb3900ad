/** `text`, cut at a code point boundary and ended with an ellipsis if it has more than `maxLength` UTF-16 units. */
export const shortenText = (text: string, maxLength: number): string =>
  text.length <= maxLength
    ? text
    : `${text
        .slice(0, maxLength - 1)
        .replace(/[\uD800-\uDBFF]$/, '')
        .trimEnd()}…`;
