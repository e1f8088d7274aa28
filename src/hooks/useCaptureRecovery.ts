export function useCaptureRecovery(): void {}
