import { fixedServiceOf, type FixedServiceType } from '@companion/domain';
import type { Glyph } from '@companion/ui';
import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Cog from 'lucide-react-native/icons/cog';
import Disc from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Fan from 'lucide-react-native/icons/fan';
import Fuel from 'lucide-react-native/icons/fuel';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

const ICONS: Record<FixedServiceType, Glyph> = {
  oil_change: Droplet,
  tire_rotation: RefreshCw,
  brake_inspection: Disc,
  brake_service: Disc,
  brake_fluid: Disc,
  engine_air_filter: Wind,
  cabin_air_filter: Fan,
  coolant: Snowflake,
  transmission_fluid: Cog,
  spark_plugs: Zap,
  'Fuel filter': Fuel,
  'Drive belt': Repeat,
  'Axle fluid': Cog,
  'Transfer case fluid': Cog,
  'Battery coolant': BatteryCharging,
  battery: Battery,
  wiper_blades: CloudRain,
  tires: CircleDot,
  alignment: MoveHorizontal,
  inspection: ClipboardCheck,
  recall_repair: ShieldCheck,
  repair: Wrench,
};

export function serviceIcon(serviceType = ''): Glyph {
  return ICONS[fixedServiceOf(serviceType) ?? 'repair'];
}
