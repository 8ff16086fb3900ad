import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).tap();

export const importFile = async (page: Page, content: string) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Import file')]);
  await fileChooser.setFiles({ name: 'timetable', mimeType: 'text/plain', buffer: Buffer.from(content) });
};
