/** Runs in the page. Lists text that is raw, cut off or on top of other text, and targets too small to tap. */
export function layoutFaults() {
  const RAW =
    /undefined|null|NaN|Invalid date|\[object|\b[a-z]+_[a-z]+\b|\d{4}-\d\d-\d\d|[0-9a-f]{8}-[0-9a-f]{4}/;
  const front = document.querySelector('[aria-modal=true]') ?? document.body;
  const shown = (selector) =>
    [...front.querySelectorAll(selector)].filter(
      (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
    );
  const scrollerOf = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);

  const texts = shown('div[dir=auto]').map((element) => ({
    element,
    words: element.textContent,
    box: element.getBoundingClientRect(),
    scroller: scrollerOf(element),
  }));
  const overlap = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > 2 &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 2;

  const faults = [];
  for (const { element, words, box, scroller } of texts) {
    const isOffScreen =
      (box.left < 0 || box.right > innerWidth + 1) && !element.closest('[aria-label=Day]');
    if (RAW.test(words)) faults.push(`Raw: ${words}`);
    if (isOffScreen || element.scrollWidth > element.clientWidth + 1)
      faults.push(`Cut off: ${words}`);
    if (
      texts.some(
        (other) =>
          other.element !== element && other.scroller === scroller && overlap(box, other.box),
      )
    )
      faults.push(`Overlapping: ${words}`);
  }
  for (const target of shown('[role=button], [role=tab], [role=radio], [role=checkbox]')) {
    if (Math.min(target.offsetWidth, target.offsetHeight) < 44)
      faults.push(`Too small: ${target.ariaLabel ?? target.textContent}`);
  }
  return faults;
}
