export function useIncomingApkNavigation(): void {}
