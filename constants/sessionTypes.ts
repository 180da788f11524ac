import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Repeat from 'lucide-react-native/icons/repeat';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type { SessionType } from '@/types/records';
import type { ColorName } from './colors';

export const SESSION_TYPE_STYLES: Record<SessionType, { icon: LucideIcon; color: ColorName }> = {
  sparring: { icon: Swords, color: 'red' },
  bag: { icon: Cylinder, color: 'amber' },
  pads: { icon: Target, color: 'orange' },
  strength: { icon: Dumbbell, color: 'violet' },
  roadwork: { icon: Footprints, color: 'green' },
  recovery: { icon: Leaf, color: 'sky' },
  circuit: { icon: Repeat, color: 'pink' },
  other: { icon: Activity, color: 'slate' },
};
