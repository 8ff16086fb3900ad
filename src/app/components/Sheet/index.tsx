import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ModalLayer } from '../ModalLayer';
import { SheetPanel } from './SheetPanel';

type Props = PropsWithChildren<{
  isOpen: boolean;
  /** The name that screen readers announce. */
  label: string;
  /** Stays in view while `children` scroll. Usually a `SheetHeader`. */
  header?: ReactNode;
  /** Called on a backdrop tap, a swipe down and Android's back button. The sheet stays until `isOpen` is false. */
  onRequestClose: () => void;
}>;

/**
 * A modal bottom sheet as tall as its content. `header` and `children` render in a portal, so they see the app's
 * providers but none between the navigator and the sheet (a `FormProvider`, the route).
 */
export const Sheet = ({ isOpen, label, onRequestClose, ...panelProps }: Props): ReactElement => (
  <ModalLayer
    isOpen={isOpen}
    label={label}
    onRequestClose={onRequestClose}
    renderContent={(isPanelOpen) => <SheetPanel isOpen={isPanelOpen} onRequestClose={onRequestClose} {...panelProps} />}
  />
);
