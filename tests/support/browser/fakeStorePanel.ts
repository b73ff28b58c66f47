/** The panel hides from automated browsers. Call before opening the app; its tab stays out of screenshots. */
export async function enableFakeStorePanel(page) {
  await page.addInitScript(`
    Object.defineProperty(navigator, 'webdriver', { value: false });
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('[aria-label="Open the fake store"] { opacity: 0 !important; }');
    document.adoptedStyleSheets = [styleSheet];
  `);
}

export async function pressFakeStoreControl(page, name) {
  await page.getByLabel('Open the fake store').click();
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByLabel('Close the fake store').click();
}
