/**
 * Reads the zone through `Intl`, not react-native-localize: on iOS, Hermes rejects some valid names, such as
 * `US/Pacific`, as a `timeZone` option until it has resolved them as the device's zone.
 */
export const getDeviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
