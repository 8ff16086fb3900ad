export type LinkSource = {
  /** Reports the URL that launched the app, if any, and every later one. Returns the function that unsubscribes. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
};
