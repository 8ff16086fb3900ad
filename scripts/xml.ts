import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

import { readText } from './files';

/** Lists the elements named `tagName` at any depth, or all elements for `*`. Throws when the XML is malformed. */
export const listXmlElements = (filePath: string, tagName: string): Element[] => {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
  } catch (error) {
    throw new Error(`Cannot parse ${filePath}: ${error}`);
  }
};
