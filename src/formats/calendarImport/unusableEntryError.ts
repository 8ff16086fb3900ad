/** Leaves one entry out of the import. `message` is shown to the user as the reason. */
export class UnusableEntryError extends Error {}
