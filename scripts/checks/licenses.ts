import { readJson } from '../files';
import { LICENSE_DATA_PATH, type LicenseData, listDirectDependencies } from '../licenses/licenseData';

/** The Licenses screen lists every direct dependency. */
export const checkLicenses = (): string[] => {
  const listedNames = readJson<LicenseData>(LICENSE_DATA_PATH).libraries.map(({ name }) => name);

  return listDirectDependencies()
    .filter((name) => !listedNames.includes(name))
    .map((name) => `${name} is missing from ${LICENSE_DATA_PATH}. Run "npm run licenses".`);
};
