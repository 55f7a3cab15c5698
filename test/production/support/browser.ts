/** Opens a page in its own browser context. `options` go to `browser.newPage`. */
export async function openPage(browser, deployment, consoleMonitor, options = {}) {
  const page = await browser.newPage({
    baseURL: deployment.url,
    // The deployment's certificate is self-signed.
    ignoreHTTPSErrors: true,
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    reducedMotion: 'reduce',
    ...options,
  });
  // Chromium reports each content policy violation as a console error.
  consoleMonitor.watchPage(page);
  return page;
}

export async function signInOnPage(page, deployment, email) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(deployment.readSignInCode(email));
  await page.waitForURL(({ pathname }) => !['/', '/sign-in'].includes(pathname));
}
