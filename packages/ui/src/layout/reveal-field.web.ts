/** Browsers keep the focused field in view themselves. */
export function revealFocusedField(): void {}
