import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplet from 'lucide-react-native/icons/droplet';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type { MacroName } from '@/lib/domain/nutrition/macros';
import type { ColorName } from './colors';

export const NUTRITION_STYLES = {
  food: { icon: Utensils, color: 'orange' },
  water: { icon: Droplet, color: 'sky' },
  batch: { icon: CookingPot, color: 'green' },
  search: { icon: Search, color: 'blue' },
  barcode: { icon: ScanBarcode, color: 'violet' },
  scan: { icon: Camera, color: 'orange' },
  manual: { icon: PencilLine, color: 'blue' },
  customFood: { icon: Star, color: 'amber' },
  targets: { icon: Target, color: 'red' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName }>;

export const MACRO_COLORS: Record<MacroName, ColorName> = {
  proteinG: 'red',
  carbG: 'amber',
  fatG: 'violet',
};
