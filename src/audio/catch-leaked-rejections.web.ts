// expo-audio drops the promise of `HTMLMediaElement.play()`, which rejects on a stop or a bad file.

// The player already handles both, as a stop and as an error status.
const HANDLED_BY_THE_PLAYER = ['AbortError', 'NotSupportedError'];

export function catchLeakedRejections(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (event.reason instanceof DOMException && HANDLED_BY_THE_PLAYER.includes(event.reason.name)) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );
}
