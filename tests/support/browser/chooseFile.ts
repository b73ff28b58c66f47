/** Presses `button` and answers the file chooser that it opens with an in-memory file. */
export async function chooseFile(button, fileName, content) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
