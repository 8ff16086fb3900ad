import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** Warnings that libraries print only in a browser, about code that is correct on a phone. */
const WEB_ONLY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  'Animated: `useNativeDriver` is not supported',
  // BottomSheetTextInput prints this for every input.
  'could not find scrollable ref',
];

/** Keep it below the hold duration that starts a drag on the grid. */
const HOLD_DURATION_MS = 180;
const HOLD_TOLERANCE_PX = 10;
const HANDLE_REACH_PX = 20;

const filterWebOnlyWarnings = (): void => {
  const printWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!WEB_ONLY_WARNINGS.some((warning) => String(values[0]).startsWith(warning))) printWarning(...values);
  };
};

const isOnSelectedBlock = ({ clientX, clientY }: Touch): boolean => {
  const box = document.querySelector('[data-testid="selection-outline"]')?.getBoundingClientRect();
  if (!box || clientX < box.left || clientX > box.right) return false;
  return clientY >= box.top - HANDLE_REACH_PX && clientY <= box.bottom + HANDLE_REACH_PX;
};

/** On a phone, a drag after a hold or on the selected block cancels scrolling. A browser scrolls regardless. */
const preventScrollDuringDrag = (): void => {
  let touchStart = { timeStamp: 0, y: 0, needsHold: true };
  let isSwipe = false;

  document.addEventListener('touchstart', ({ timeStamp, touches }) => {
    touchStart = { timeStamp, y: touches[0].clientY, needsHold: !isOnSelectedBlock(touches[0]) };
    isSwipe = false;
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      if (!(event.target as Element).closest('[data-testid="grid-viewport"]')) return;

      if (touchStart.needsHold && event.timeStamp - touchStart.timeStamp < HOLD_DURATION_MS) {
        isSwipe ||= Math.abs(event.touches[0].clientY - touchStart.y) > HOLD_TOLERANCE_PX;
      } else if (!isSwipe && event.cancelable) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
  // A long press would open the context menu, which cancels the touch.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
};

/**
 * A browser follows a tap with mouse events at the same point. If the tap opened the editor, they would press its
 * backdrop or take the focus from its title field.
 */
const suppressMouseEventsAfterTap = (): void => {
  let pressed: { target: Node; activeElement: Element | null } | null = null;

  const suppressIfStale = (event: MouseEvent): void => {
    // `detail` is 0 for a click that comes from the keyboard or a script.
    if (!pressed || event.detail === 0) return;
    const target = event.target as Node;
    const isCovered = !target.contains(pressed.target) && !pressed.target.contains(target);
    const hasFocusMoved = event.type === 'mousedown' && document.activeElement !== pressed.activeElement;
    if (!isCovered && !hasFocusMoved) return;
    event.preventDefault();
    event.stopPropagation();
  };

  const recordPress = ({ target }: PointerEvent): void => {
    pressed = { target: target as Node, activeElement: document.activeElement };
  };

  document.addEventListener('pointerdown', recordPress, { capture: true });
  document.addEventListener('mousedown', suppressIfStale, { capture: true });
  document.addEventListener('click', suppressIfStale, { capture: true });
};

/** A sheet starts below the window. Scrolling to its focused field would shift the whole sheet for good. */
const preventScrollOnOffscreenFocus = (): void => {
  const focusElement = HTMLElement.prototype.focus;
  HTMLElement.prototype.focus = function (options) {
    focusElement.call(this, { preventScroll: this.getBoundingClientRect().bottom > window.innerHeight, ...options });
  };
};

/** react-native-web logs an error for each back-button listener. Escape stands in for Android's back button. */
const mapEscapeToBackButton = (): void => {
  let handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

  BackHandler.addEventListener = (_eventName, handler) => {
    handlers = [handler, ...handlers];
    return { remove: () => (handlers = handlers.filter((candidate) => candidate !== handler)) };
  };
  document.addEventListener(
    'keydown',
    (event) => event.key === 'Escape' && handlers.some((handler) => handler(event)),
    { capture: true },
  );
};

/** react-native-web ignores `submitBehavior`, so Enter would add a line break to a wrapping single-line input. */
const blurWrappingInputOnEnter = (): void => {
  document.addEventListener(
    'keydown',
    (event) => {
      const target = event.target as HTMLElement;
      if (event.key !== 'Enter' || event.isComposing || !target.matches('textarea[enterkeyhint="done"]')) return;
      event.preventDefault();
      target.blur();
    },
    { capture: true },
  );
};

export const applyBrowserWorkarounds = (): void => {
  filterWebOnlyWarnings();
  preventScrollDuringDrag();
  suppressMouseEventsAfterTap();
  preventScrollOnOffscreenFocus();
  mapEscapeToBackButton();
  blurWrappingInputOnEnter();
  // BottomSheetTextInput calls this method, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // react-native-web lacks the first two, and reports a screen reader in every browser.
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => {},
    sendAccessibilityEvent: () => {},
    isScreenReaderEnabled: async () => false,
  });
};
