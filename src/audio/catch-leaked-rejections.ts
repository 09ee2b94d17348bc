// Only the browser's player leaks rejections.

export function catchLeakedRejections(): void {}
