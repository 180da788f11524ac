import type { Profile } from '@/types/records';

import { KG_PER_LB } from '../common/weight';

const PROFESSIONAL_LIMITS_LB = {
  minimum: 105,
  lightFly: 108,
  fly: 112,
  superFly: 115,
  bantam: 118,
  superBantam: 122,
  feather: 126,
  superFeather: 130,
  light: 135,
  superLight: 140,
  welter: 147,
  superWelter: 154,
  middle: 160,
  superMiddle: 168,
  lightHeavy: 175,
  cruiser: 200,
};

// World Boxing's elite classes of 2025.
const MEN_LIMITS_KG = {
  fly: 50,
  bantam: 55,
  light: 60,
  welter: 65,
  lightMiddle: 70,
  middle: 75,
  lightHeavy: 80,
  cruiser: 85,
  heavy: 90,
};
const WOMEN_LIMITS_KG = {
  lightFly: 48,
  fly: 51,
  bantam: 54,
  feather: 57,
  light: 60,
  welter: 65,
  lightMiddle: 70,
  middle: 75,
  lightHeavy: 80,
};

export const WEIGHT_CLASS_GROUPS = ['pro', 'men', 'women'] as const;

export type WeightClassGroup = (typeof WEIGHT_CLASS_GROUPS)[number];
type WeightClassName = keyof typeof PROFESSIONAL_LIMITS_LB | keyof typeof MEN_LIMITS_KG;

export interface WeightClass {
  /** The group and the official limit, such as "pro_147". Camps store it. */
  id: string;
  group: WeightClassGroup;
  name: WeightClassName;
  limitKg: number;
}

const WEIGHT_CLASSES = [
  ...buildWeightClasses('pro', PROFESSIONAL_LIMITS_LB, KG_PER_LB),
  ...buildWeightClasses('men', MEN_LIMITS_KG, 1),
  ...buildWeightClasses('women', WOMEN_LIMITS_KG, 1),
];

/** Lists the classes of `group`, lightest first. */
export function listWeightClasses(group: WeightClassGroup): WeightClass[] {
  return WEIGHT_CLASSES.filter((weightClass) => weightClass.group === group);
}

export function findWeightClass(id: string | null): WeightClass | undefined {
  return WEIGHT_CLASSES.find((weightClass) => weightClass.id === id);
}

/** Finds the lightest class whose limit `kg` makes. The open class has no limit and is not listed. */
export function findLightestClass(group: WeightClassGroup, kg: number): WeightClass | undefined {
  return listWeightClasses(group).find(({ limitKg }) => kg <= limitKg);
}

/** Amateur boxing weighs in kilograms, and professional boxing in pounds. */
export function getDefaultClassGroup({ sex, weightUnit }: Profile): WeightClassGroup {
  if (weightUnit !== 'kg') return 'pro';
  return sex === 'female' ? 'women' : 'men';
}

function buildWeightClasses(
  group: WeightClassGroup,
  limits: Partial<Record<WeightClassName, number>>,
  kgPerUnit: number,
): WeightClass[] {
  return Object.entries(limits).map(([name, limit]) => ({
    id: `${group}_${limit}`,
    group,
    name: name as WeightClassName,
    limitKg: limit * kgPerUnit,
  }));
}
