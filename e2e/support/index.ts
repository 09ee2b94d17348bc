// The driver that the specs share.

export * from './audio';
export * from './course';
export * from './fixtures';
export * from './progress';
export * from './quiz';
export * from './screens';
export * from './taps';
