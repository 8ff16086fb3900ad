/** Required on first use, so that the library is not evaluated at start-up. */
export const loadIcal = (): typeof import('ical.js').default => require('ical.js');
