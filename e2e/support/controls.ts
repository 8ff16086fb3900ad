import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).tap();
