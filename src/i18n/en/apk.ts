export const apk = {} as const;
