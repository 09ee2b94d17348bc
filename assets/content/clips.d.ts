// Written by `npm run content`. Edit the tables in content/ instead.
export const clips: Readonly<Record<string, () => number>>;
