// Names the action sheet's dialog for screen readers, as the library takes no label for it.

export function nameDialog(title: string): void {
  const observer = new MutationObserver(() => {
    const dialog = document.querySelector('[aria-modal]');
    if (dialog) {
      dialog.setAttribute('aria-label', title);
      observer.disconnect();
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
