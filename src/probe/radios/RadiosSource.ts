export type RadiosSource = object;
