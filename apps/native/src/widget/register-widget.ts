export function registerWidget(): void {}
