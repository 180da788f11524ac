export type CampParamList = Record<never, never>;
