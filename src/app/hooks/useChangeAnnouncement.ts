import { useState } from 'react';

import { useAnnouncement } from './useAnnouncement';

/** Makes the screen reader speak `text` when it changes, but not on mount. */
export const useChangeAnnouncement = (text: string): void => {
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) setInitialText(null);

  useAnnouncement(initialText === null ? text : undefined);
};
