import { expect } from '../harness/test.ts';
import { auditScreen } from './audit.ts';

/** A string `name` must match the whole accessible name. */
export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Audits the screen once `expectedText` is visible. */
export async function auditWhenVisible(page, expectedText, name) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await auditScreen(page, name);
}

/** Opens a dialog with the button named `buttonName`, audits it and closes it. */
export async function auditDialog(page, buttonName, name) {
  await clickButton(page, buttonName);
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  await auditScreen(page, name);
  await clickButton(dialog, 'Close');
}
