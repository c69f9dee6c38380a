import { callLink } from './call-link';
import { followLink } from './follow-link.web';

/** A browser never says whether anything took the call, so the number must stay in view. */
export async function dial(number: string): Promise<boolean> {
  followLink({ href: callLink(number) });
  return true;
}
