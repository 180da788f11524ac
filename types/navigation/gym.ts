export type GymParamList = Record<never, never>;

export type GymTabParamList = Record<never, never>;
