/** A browser scrolls hidden overflow to reveal a field or a tap target, which shifts a sheet. A phone does not. */
export function lockHiddenOverflow(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );
}
