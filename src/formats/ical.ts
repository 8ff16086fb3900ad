type Ical = typeof import('ical.js').default;

let ical: Ical | undefined;

/** Required on first use, so that the library is not evaluated at start-up. */
export const loadIcal = (): Ical => (ical ??= require('ical.js'));
