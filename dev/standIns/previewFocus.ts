/** A browser scrolls hidden overflow to reveal a focused field, which shifts a sheet that is still sliding in. */
export function disableScrollOnFocus(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { ...options, preventScroll: this.closest('[role="dialog"]') !== null });
  };
}
