export function useLaunchActions(): void {}
