export type TimerParamList = {
  RunningTimer: undefined;
};
