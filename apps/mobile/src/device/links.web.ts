import { followLink } from './follow-link.web';

export async function openWebAddress(address: string): Promise<boolean> {
  if (!/^https?:\/\//i.test(address)) return false;
  followLink({ href: address, target: '_blank', rel: 'noopener noreferrer' });
  return true;
}

export async function openAppSettings(): Promise<boolean> {
  return false;
}
