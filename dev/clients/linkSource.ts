import type { LinkSource } from '../../src/clients/linkSource';

/** A browser has no widgets or launcher shortcuts, so no link arrives. */
export const createBrowserLinkSource = (): LinkSource => ({ subscribeToUrls: () => () => {} });
