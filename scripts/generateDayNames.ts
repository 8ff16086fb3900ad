import { writeFileSync } from 'node:fs';

import { listDayNames } from './dayNames';

// Each date-fns locale also holds month names, formats and parsers, so the app bundles only this extract.
writeFileSync('src/formats/csvImport/dayNames.json', JSON.stringify(listDayNames()));
