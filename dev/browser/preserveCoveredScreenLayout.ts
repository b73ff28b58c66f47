/**
 * On the web the navigator gives a covered screen `display: none`. Its FlashList then measures each row as 0
 * high and mounts all of them, which freezes the page for a large course. A device keeps such a screen's layout.
 */
export function preserveCoveredScreenLayout(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(styleElement);
}
