export type CampServices = object;
