/** On a device a multiline input grows with its text. A textarea is two rows high unless told otherwise. */
export function emulateMultilineInputSizing(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}
