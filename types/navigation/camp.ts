import type { LocalDate } from '@/lib/domain/common/dates';

export type CampParamList = {
  CampDetail: { campId: string };
  CampForm: { campId: string } | undefined;
  CampResultForm: { campId: string };
  CampPhases: { campId: string };
  CampComparison: { campId: string };
  CutPlan: { campId: string };
  Weight: undefined;
  WeighInForm: { weighInId: string } | undefined;
  Readiness: undefined;
  ReadinessForm: { localDate: LocalDate } | undefined;
  MorningReading: undefined;
  Health: undefined;
};
