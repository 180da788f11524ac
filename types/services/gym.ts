export type GymServices = object;
