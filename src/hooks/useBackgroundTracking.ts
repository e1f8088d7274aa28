export function useBackgroundTracking(): void {}
