import { type ComponentProps, type ReactElement, useRef } from 'react';
import type { Text } from 'react-native';

import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { Typography } from './Typography';

type Props = ComponentProps<typeof Typography> & { isActive?: boolean };

/** The title of a sheet, a dialog or a pane. It takes the screen reader's focus on mount, or when `isActive` turns true. */
export const FocusedHeading = ({ isActive, ...textProps }: Props): ReactElement => {
  const headingRef = useRef<Text>(null);
  useScreenReaderFocus(headingRef, isActive);

  return <Typography ref={headingRef} accessible role="heading" {...textProps} />;
};
