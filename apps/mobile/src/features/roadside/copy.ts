import { HELP_TYPE_LABELS, type HelpType } from '@companion/domain';
import type { Glyph } from '@companion/ui';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import Truck from 'lucide-react-native/icons/truck';

export const HELP: Record<HelpType, { title: string; icon: Glyph; advice: string[] }> = {
  tow: {
    title: HELP_TYPE_LABELS.tow,
    icon: Truck,
    advice: [
      'Pull as far from traffic as you can, and turn on the hazard lights.',
      'If it is safe, leave by the side away from traffic and wait behind a barrier. If not, stay belted in.',
      'Ask the driver for their name and company before the vehicle is loaded.',
    ],
  },
  lockout: {
    title: HELP_TYPE_LABELS.lockout,
    icon: KeyRound,
    advice: [
      'If a child or a pet is inside, call the emergency number now.',
      'Try every door and the liftgate. Many key fobs hide a metal key.',
      'Wait somewhere lit and busy, in sight of the vehicle.',
    ],
  },
  jump: {
    title: HELP_TYPE_LABELS.jump,
    icon: BatteryCharging,
    advice: [
      'Switch off the cabin lights and accessories. Near traffic, keep the hazard lights on.',
      'Stay clear of a battery that is swollen, leaking or smells of rotten eggs.',
      'Never touch the orange cables of a hybrid or electric vehicle.',
    ],
  },
  tire: {
    title: HELP_TYPE_LABELS.tire,
    icon: Disc3,
    advice: [
      'Roll slowly to firm, level ground away from traffic, even if it ruins the tire.',
      'Set the parking brake and turn on the hazard lights.',
      "Don't stand or kneel on the traffic side. Tell the agent if you have no spare.",
    ],
  },
  fuel: {
    title: HELP_TYPE_LABELS.fuel,
    icon: Fuel,
    advice: [
      'Coast off the road and turn on the hazard lights.',
      "Don't walk along a highway to find fuel.",
      'Tell the agent whether you need gasoline, diesel or a charge.',
    ],
  },
};
