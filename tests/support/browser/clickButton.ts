/** A string `name` must match exactly. Of several matches, the last is on the topmost screen or dialog. */
export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}
