export type RoadworkParamList = Record<never, never>;
