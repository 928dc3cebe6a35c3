/**
 * Runs in the browser. Gives every text that a reader or a screen reader meets, and the faults of
 * layout: text that is cut off or overlaps, targets too small for a thumb, no room left to scroll.
 */
export default () => {
  const SLACK = 1.5;
  const TOUCH = 48;
  const LEAST_SCROLLING_ROOM = 120;
  const TARGETS =
    'input, textarea, select, a, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const faults = [];
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true] [data-testid^=screen-], svg');
  const all = (selector) => [...root.querySelectorAll(selector)];
  const quote = (text) => `"${text.trim().slice(0, 40)}"`;

  const lines = [];
  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (node.data.includes('\uFFFD')) faults.push('an icon or a letter is unknown');
    // Icons are letters of a private alphabet.
    if (/[\p{L}\p{N}]/u.test(node.data) && isShown(element)) {
      texts.push(node.data);
      const range = document.createRange();
      range.selectNodeContents(node);
      const ancestors = ancestorsOf(element);
      const pane = ancestors.find((one) => scrolls(one, 'overflowY') || scrolls(one, 'overflowX'));
      const holders = pane ? ancestors.slice(0, ancestors.indexOf(pane) + 1) : ancestors;
      for (const { left, right, top, bottom, width, height } of range.getClientRects()) {
        // A line's box is taller than its letters, so only its middle counts.
        const line = { left, right, top: top + height / 4, bottom: bottom - height / 4 };
        const escapes = (holder) => {
          const box = holder.getBoundingClientRect();
          const sideways = left < box.left - SLACK || right > box.right + SLACK;
          const upright = line.top < box.top - SLACK || line.bottom > box.bottom + SLACK;
          return (
            box.width > 0 &&
            ((sideways && !scrolls(holder, 'overflowX')) ||
              (upright && holder !== pane && getComputedStyle(holder).overflowY === 'hidden'))
          );
        };
        // A space at the end of a line hangs outside it.
        const isSpace = width < parseFloat(getComputedStyle(element).fontSize) / 2.5;
        if (!isSpace && holders.some(escapes)) faults.push(`${quote(node.data)} is cut off`);
        if (!isSpace) lines.push({ ...line, node, pane });
      }
    }
  }

  const overlap = (one, other) =>
    one.node !== other.node &&
    one.pane === other.pane &&
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;
  lines.forEach((line, index) => {
    const other = lines.slice(index + 1).find((later) => overlap(line, later));
    if (other) faults.push(`${quote(line.node.data)} overlaps ${quote(other.node.data)}`);
  });

  for (const target of all(TARGETS).filter(isShown)) {
    const { width, height } = target.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < TOUCH - 0.5) {
      const name = quote(target.ariaLabel ?? target.textContent);
      faults.push(`${name} is only ${Math.round(width)} by ${Math.round(height)} points`);
    }
  }

  const rooms = all('div')
    .filter((one) => scrolls(one, 'overflowY') && isShown(one))
    .map((one) => one.clientHeight);
  if (rooms.length > 0 && Math.max(...rooms) < LEAST_SCROLLING_ROOM) {
    faults.push(`the header and footer leave only ${Math.max(...rooms)} points for the content`);
  }

  const spoken = all('[aria-label], [placeholder], select')
    .filter((one) => one.checkVisibility({ visibilityProperty: true }))
    .flatMap((one) => [
      one.ariaLabel,
      one.placeholder,
      ...[...(one.options ?? [])].map((option) => option.label),
    ]);
  return {
    faults: [...new Set(faults)],
    texts: [...new Set([...texts, ...spoken.filter(Boolean)])],
  };
};
