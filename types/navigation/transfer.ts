export type TransferParamList = Record<never, never>;
