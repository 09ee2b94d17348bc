// The part of @sinonjs/fake-timers that the tour uses. The package has no types of its own.

declare module '@sinonjs/fake-timers' {
  export type Clock = {
    performance: { now: () => number };
    setTimeout: (callback: () => void, ms: number) => number;
    clearTimeout: (id: number | undefined) => void;
    requestAnimationFrame: (callback: (time: number) => void) => number;
    cancelAnimationFrame: (id: number) => void;
    next: () => void;
  };
  export function withGlobal(global: object): {
    install: (config: { now: number; toFake: string[] }) => Clock;
  };
}
