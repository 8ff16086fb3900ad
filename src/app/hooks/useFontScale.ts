import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../styles/theme';

/** The factor by which `Typography` follows the system's text size. */
export const useFontScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
