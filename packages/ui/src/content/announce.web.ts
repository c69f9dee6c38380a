/** Screen readers speak only what changes in a live region that they already know. */
const NOTICED_AFTER_MS = 100;
const SPOKEN_WITHIN_MS = 7_000;

let region: HTMLElement | undefined;

function addRegion(): HTMLElement {
  const host = document.body.appendChild(document.createElement('div'));
  host.className = 'announcements';
  // The shadow root keeps each message from standing twice in the page's text.
  const added = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
  added.role = 'log';
  added.ariaLive = 'polite';
  return added;
}

export function announce(message: string): void {
  region ??= addRegion();
  const line = document.createElement('p');
  line.textContent = message;
  setTimeout(() => region?.append(line), NOTICED_AFTER_MS);
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}

/** Browsers speak an alert as it appears. */
export function announceAlert(): void {}
