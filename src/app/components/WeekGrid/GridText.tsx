import type { ComponentProps, ReactElement } from 'react';

import { Typography } from '../Typography';

export const MAX_GRID_FONT_SCALE = 1.3;

/** One line of the grid's frame: a day, an hour or a period. */
export const GridText = (props: ComponentProps<typeof Typography>): ReactElement => (
  <Typography
    variant="caption"
    color="secondaryText"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    {...props}
  />
);
