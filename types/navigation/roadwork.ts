export type RoadworkParamList = {
  ActiveRun: undefined;
  /** Without `planId`, creates a plan. */
  IntervalPlanForm: { planId?: string };
};
