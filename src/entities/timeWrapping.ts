/** Replaces the space before each "AM" and "PM" in `text` with a no-break space, so that no line ends inside a time. */
export const preventTimeWrapping = (text: string): string => text.replace(/(\d) ([AP]M)/g, '$1\u00A0$2');
