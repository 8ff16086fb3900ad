import type { ComponentProps, ReactElement } from 'react';

import { TextField } from './TextField';

type Props = Pick<ComponentProps<typeof TextField>, 'ref' | 'value' | 'onChangeText' | 'error' | 'autoFocus'>;

/** The title of an event or a preset. */
export const TitleTextField = (props: Props): ReactElement => (
  // iOS applies a pending correction on blur, which would overwrite a chosen suggestion.
  <TextField label="Title" variant="title" autoCorrect={false} {...props} />
);
