/**
 * What is wrong with the controls and words of the screen or sheet in front. It runs inside the page, so it can use
 * nothing from outside its own body.
 */
export function findLayoutFaults(): string[] {
  const SMALLEST_TARGET = 48;
  const SMALLEST_SCROLLING_ROOM = 144;
  /** At 200% this many letters fill a card on a 320 px phone. A longer word, such as a VIN, has to break. */
  const LONGEST_ORDINARY_WORD = 13;
  const LONGEST_FIGURE = '999,999'.length;
  const SLACK = 1.5;
  const CONTROL =
    'a[href], button, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const faults = new Set<string>();
  const inView = (node: Element): boolean =>
    node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true], [inert]');
  const front = [...document.querySelectorAll('[aria-modal=true]')].findLast(inView) ?? document.body;
  const elements = [...front.querySelectorAll('*')].filter((node) => node instanceof HTMLElement).filter(inView);
  const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';
  const nameOf = (node: Element): string =>
    (node.ariaLabel ?? (node as HTMLInputElement).labels?.[0]?.textContent ?? node.textContent).trim();
  const report = (fault: string, node: Element): void =>
    void faults.add(`${fault}: "${(nameOf(node) || node.outerHTML).slice(0, 80)}"`);

  function isCut(box: DOMRect, from: Element | null, [start, end]: ['left', 'right'] | ['top', 'bottom']): boolean {
    const outside = (frame: DOMRect): boolean => box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
    for (let node = from; node && node !== document.body; node = node.parentElement) {
      const overflow = getComputedStyle(node)[start === 'left' ? 'overflowX' : 'overflowY'];
      if (scrolls(overflow)) return false;
      if ((overflow !== 'visible' || node.matches(CONTROL)) && outside(node.getBoundingClientRect())) return true;
    }
    const { clientWidth, clientHeight } = document.documentElement;
    const pageScrolls = getComputedStyle(document.body).overflowY === 'visible';
    return outside(new DOMRect(0, 0, clientWidth, clientHeight)) && (start === 'left' || !pageScrolls);
  }

  function checkEdges(node: Element, box: DOMRect, from: Element | null): void {
    if (isCut(box, from, ['left', 'right']) || isCut(box, from, ['top', 'bottom'])) report('Cut off', node);
  }

  function checkControl(node: HTMLElement): void {
    if (!nameOf(node)) report('No name', node);
    // Unlike its box, these ignore the shrinking of a press.
    const { offsetWidth: width, offsetHeight: height } = node;
    if (Math.min(width, height) < SMALLEST_TARGET) report(`Only ${width}x${height} px`, node);
    checkEdges(node, node.getBoundingClientRect(), node.parentElement);
    const holdsFigure = node instanceof HTMLInputElement && node.value.length <= LONGEST_FIGURE;
    if (holdsFigure && node.scrollWidth > node.clientWidth + SLACK) report('Too narrow for its value', node);
  }

  function lineBoxes(text: Node, start = 0, end = text.textContent?.length ?? 0): DOMRect[] {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Bars and toasts float over the body on purpose, so only words of one layer can be said to overlap. */
  function layerOf(node: Element | null): Element | null {
    if (!node || node.matches('[data-testid=toasts]') || scrolls(getComputedStyle(node).overflowY)) return node;
    return layerOf(node.parentElement);
  }

  const placed: { node: Element; layer: Element | null; box: DOMRect }[] = [];
  function checkWords(node: HTMLElement, text: Node): void {
    const layer = layerOf(node);
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(/[^\s/–—-]+/g)) {
      const boxes = lineBoxes(text, index, index + word.length);
      const ordinary = word.replace(/\p{P}+$/u, '').length <= LONGEST_ORDINARY_WORD;
      if (ordinary && new Set(boxes.map(({ top }) => top)).size > 1) report(`"${word}" breaks in two`, node);
      for (const box of boxes) {
        checkEdges(node, box, node);
        const shared = (other: DOMRect): number =>
          Math.min(box.right - other.left, other.right - box.left, box.bottom - other.top, other.bottom - box.top);
        const under = placed.find((other) => other.node !== node && other.layer === layer && shared(other.box) > 3);
        if (under) report(`Overlaps "${nameOf(under.node).slice(0, 40)}"`, node);
        placed.push({ node, layer, box });
      }
    }
  }

  for (const node of elements) {
    const style = getComputedStyle(node);
    const tooTall = node.scrollHeight > node.clientHeight + SLACK;
    if (node.matches(CONTROL)) checkControl(node);
    else if (style.cursor === 'pointer' && !node.closest(`${CONTROL}, label`)) report('No role', node);
    else if (scrolls(style.overflowY) && tooTall && node.clientHeight < SMALLEST_SCROLLING_ROOM)
      report(`Only ${node.clientHeight} px are left to scroll in`, node);

    if (node.closest('[data-excerpt], textarea')) continue;
    if (style.textOverflow === 'ellipsis' && (tooTall || node.scrollWidth > node.clientWidth))
      report('Shortened, and not an `excerpt`', node);
    else for (const child of node.childNodes) if (child instanceof Text) checkWords(node, child);
  }
  return [...faults];
}
