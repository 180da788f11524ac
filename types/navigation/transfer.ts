export type TransferParamList = {
  Export: undefined;
  Import: undefined;
};
