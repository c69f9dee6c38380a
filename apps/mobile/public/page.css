/* What only a browser needs. Colours come from the variables of the Tailwind preset. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/inter-latin.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  color-scheme: light dark;
  background: rgb(var(--color-page));
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A covered screen keeps its layout, as on a phone. With no size, a long list would render every row that it has. */
[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

body :focus-visible {
  outline: 2px solid rgb(var(--color-action));
  outline-offset: 2px;
}

/* A field's frame draws its own ring. */
body :is(input, textarea):focus-visible {
  outline: none;
  /* Room for its label and its error when it is scrolled into view. */
  scroll-margin-block: 40px;
}

/* Heard, and not seen. */
.announcements {
  position: fixed;
  top: 0;
  clip-path: inset(50%);
}
