import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { typography } from '../../styles/theme';
import { Typography } from '../Typography';

export const MAX_GRID_FONT_SCALE = 1.3;

export const useGridFontScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);

/** A font scale that replaces the system's text size in the grid's frame. */
export const FixedFontScaleContext = createContext<number | null>(null);

/** One line of the grid's frame: a day, an hour or a period. */
export const GridText = ({ variant = 'caption', style, ...props }: ComponentProps<typeof Typography>): ReactElement => {
  const fixedScale = useContext(FixedFontScaleContext);

  const scaleStyle = (scale: number) => {
    const { fontSize, lineHeight } = { ...typography[variant], ...StyleSheet.flatten(style) };
    return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
  };

  return (
    <Typography
      variant={variant}
      color="secondaryText"
      numberOfLines={1}
      allowFontScaling={fixedScale === null}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={fixedScale === null ? style : scaleStyle(fixedScale)}
      {...props}
    />
  );
};
