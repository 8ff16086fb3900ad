import { readJson } from '../files';

export const LICENSE_DATA_PATH = 'src/app/assets/licenses.json';

export type Library = { name: string; license: string; text: string };

/** Most licenses differ only in their copyright line, so each distinct paragraph is stored once. */
export type LicenseData = {
  libraries: { name: string; license: string; paragraphIndices: number[] }[];
  paragraphs: string[];
};

export const listDirectDependencies = (): string[] =>
  Object.keys(readJson<{ dependencies: Record<string, string> }>('package.json').dependencies);

/** Joins the hard-wrapped lines of each paragraph, so that it wraps at the width of the screen. */
const splitParagraphs = (text: string): string[] =>
  text
    .split(/\n\s*\n|^[-=]{4,}\s*$/m)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');

export const createLicenseData = (libraries: Library[]): LicenseData => {
  const paragraphs = [...new Set(libraries.flatMap(({ text }) => splitParagraphs(text)))];

  return {
    libraries: libraries.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndices: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
};
