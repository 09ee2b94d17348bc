// The base of Expo's native modules and shared objects.

type Listener = (payload: unknown) => void;

export class Emitter {
  private subscriptions = new Set<{ event: string; listener: Listener }>();

  addListener(event: string, listener: Listener): { remove: () => void } {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(name: string, payload: unknown): void {
    [...this.subscriptions]
      .filter(({ event }) => event === name)
      .forEach(({ listener }) => listener(payload));
  }
}
