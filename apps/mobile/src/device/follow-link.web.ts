/** Clicks a link that is in the page only for that click, so the app stays loaded. */
export function followLink(attributes: Pick<HTMLAnchorElement, 'href'> & Partial<HTMLAnchorElement>): void {
  const link = Object.assign(document.createElement('a'), attributes);
  document.body.append(link);
  link.click();
  link.remove();
}
