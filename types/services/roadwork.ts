export type RoadworkServices = object;
