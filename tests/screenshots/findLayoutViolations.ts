/** Runs in the page. Describes each undersized or unnamed control, and content that is clipped horizontally. */
export function findLayoutViolations(minTouchSize) {
  const ROUNDING_TOLERANCE = 1;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

  function queryVisibleElements(selector) {
    return [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  }

  function getAccessibleName(node) {
    if (!(node instanceof Element)) return node.textContent.trim();
    if (node.ariaHidden === 'true') return '';
    if (node.ariaLabel || node.matches('input, textarea')) return node.ariaLabel ?? '';
    return [...node.childNodes].map(getAccessibleName).join(' ').trim();
  }

  function describeElement(element) {
    const name = getAccessibleName(element).slice(0, 60) || element.dataset.testid;
    return `${element.role ?? element.localName} "${name ?? ''}"`;
  }

  function isUndersized(control) {
    // WCAG exempts a target inside a line of text.
    if (getComputedStyle(control).display === 'inline') return false;
    return Math.min(control.offsetWidth, control.offsetHeight) < minTouchSize;
  }

  /** Returns the width by which `element` extends past the screen or past an ancestor that clips it. */
  function getClippedWidth(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return 0;
      const bounds = ancestor.getBoundingClientRect();
      const clippedWidth = Math.max(bounds.left - left, right - bounds.right);
      if (overflowX === 'hidden' && clippedWidth > ROUNDING_TOLERANCE) return clippedWidth;
    }
    return Math.max(-left, right - window.innerWidth);
  }

  const violations = [];
  for (const control of queryVisibleElements(CONTROL_SELECTOR)) {
    if (!getAccessibleName(control)) violations.push(`${describeElement(control)} has no accessible name`);
    if (isUndersized(control)) {
      violations.push(`${describeElement(control)} is ${control.offsetWidth} x ${control.offsetHeight} dp`);
    }
  }
  for (const element of queryVisibleElements(`${CONTROL_SELECTOR}, [dir=auto], svg, video`)) {
    const clippedWidth = getClippedWidth(element);
    if (clippedWidth > ROUNDING_TOLERANCE) {
      violations.push(`${describeElement(element)} overflows by ${Math.round(clippedWidth)} dp`);
    }
  }
  return violations;
}
