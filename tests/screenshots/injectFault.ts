/** Makes the page's function at `functionPath` throw `message`. Resolves to a function that restores it. */
export async function injectFault(page, functionPath, message) {
  await page.evaluate(`{
    const originalFunction = ${functionPath};
    window.removeFault = () => void (${functionPath} = originalFunction);
    ${functionPath} = function () { throw new Error(${JSON.stringify(message)}); };
    undefined;
  }`);
  return () => page.evaluate('removeFault()');
}
