import { createContext } from 'react';

type ExpandedPickerState = [expandedId: string | null, setExpandedId: (id: string | null) => void];

/** The picker rows of a `ListSection` share this state, so that only one of them is expanded. */
export const ExpandedPickerContext = createContext<ExpandedPickerState | null>(null);
