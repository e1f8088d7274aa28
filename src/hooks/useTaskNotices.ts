export function useTaskNotices(): void {}
