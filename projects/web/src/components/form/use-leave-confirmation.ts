import { useEffect } from "react";

const EXIT_SELECTOR = "a[href]:not([target=_blank], [href^='#'], [contenteditable] a), [data-exit]";

function confirmLeaving(event: Event): void {
  if (!window.confirm("Leave this page? Your unsaved changes will be lost.")) {
    event.preventDefault();
  }
}

function handleClick(event: MouseEvent): void {
  if (event.metaKey || event.ctrlKey) return;
  if (event.target instanceof Element && event.target.closest(EXIT_SELECTOR)) confirmLeaving(event);
}

function handleNavigate(event: NavigateEvent): void {
  if (event.navigationType === "traverse" && event.cancelable) confirmLeaving(event);
}

/** Asks before a link, a `data-exit` button, Back, a reload or closing the tab leaves the page. */
export function useLeaveConfirmation(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    // Next navigates without unloading the document, so beforeunload misses links and Back.
    document.addEventListener("click", handleClick, { signal, capture: true });
    if ("navigation" in window) navigation.addEventListener("navigate", handleNavigate, { signal });
    return () => controller.abort();
  }, [isEnabled]);
}
