export const radios = {} as const;
