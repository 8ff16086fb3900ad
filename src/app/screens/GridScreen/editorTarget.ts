import type { Placement } from '../../../entities/event';

/** What the editor shows. */
export type EditorTarget = { kind: 'new'; placement: Placement } | { kind: 'existing'; eventId: string };
