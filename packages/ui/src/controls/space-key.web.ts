import type { Role } from 'react-native';

// react-native-web answers the space bar on buttons only, but people expect it on switches, chips and tabs too.
export function spaceKeyProps(role: Role, press: () => void): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
