import type { Role } from 'react-native';

/** Extra props that let the space bar press a control. Phones need none. */
export function spaceKeyProps(_role: Role, _press: () => void): object {
  return {};
}
