/**
 * Runs in the page. Returns a line for each clipped text, overlapping text and small touch target.
 */
function findLayoutFaults() {
  const TOLERANCE_PX = 1;
  const MIN_TOUCH_SIZE = 44;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const listVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const getName = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function findAncestor(element, isMatch) {
    const parent = element.parentElement;
    return parent === root || isMatch(getComputedStyle(parent))
      ? parent
      : findAncestor(parent, isMatch);
  }

  function isClipped(element) {
    const container = findAncestor(element, ({ overflowX }) => overflowX !== 'visible');
    const { overflowX, overflowY } = getComputedStyle(container);
    const box = element.getBoundingClientRect();
    const bounds = container.getBoundingClientRect();
    const excessWidth =
      overflowX === 'auto'
        ? box.width - bounds.width
        : Math.max(bounds.left - box.left, box.right - bounds.right);
    const excessHeight =
      overflowY === 'auto' ? 0 : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
    return (
      Math.max(
        excessWidth,
        excessHeight,
        box.width - window.innerWidth,
        element.scrollWidth - element.clientWidth,
      ) > TOLERANCE_PX
    );
  }

  function areOverlapping(first, second) {
    const [firstBox, secondBox] = [first, second].map((element) => element.getBoundingClientRect());
    const width =
      Math.min(firstBox.right, secondBox.right) - Math.max(firstBox.left, secondBox.left);
    const height =
      Math.min(firstBox.bottom, secondBox.bottom) - Math.max(firstBox.top, secondBox.top);
    const findScrollView = (element) =>
      findAncestor(element, ({ overflowY }) => overflowY === 'auto');
    return (
      Math.min(width, height) > TOLERANCE_PX && findScrollView(first) === findScrollView(second)
    );
  }

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE;
  }

  const texts = listVisible('div[dir=auto], h1, svg text');
  return [
    ...texts.filter(isClipped).map((text) => `Clipped: ${getName(text)}`),
    ...texts
      .filter((text, index) => texts.slice(index + 1).some((other) => areOverlapping(text, other)))
      .map((text) => `Overlapping: ${getName(text)}`),
    ...listVisible(CONTROL_SELECTOR)
      .filter(isTooSmall)
      .map((control) => `Small touch target: ${getName(control)}`),
  ];
}

module.exports = { findLayoutFaults };
