import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../styles/theme';

/** The limit of the system's text size for every `Typography` below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
