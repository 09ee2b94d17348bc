// Phones read out a sheet's title by themselves.

export function nameDialog(_title: string): void {}
