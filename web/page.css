@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}
/* The build rewrites light-dark() into variables that only this declaration defines. */
:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: light-dark(#faf6ee, #111a1a);
}
#root {
  display: flex;
}
.screens {
  position: relative;
  flex: 1;
  isolation: isolate;
}
.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}
/* Safari before 18 has no content-visibility, and lays a screen out again on its return. */
.screen[aria-hidden='true'] {
  display: none;
  @supports (content-visibility: hidden) {
    display: flex;
    content-visibility: hidden;
    z-index: -1;
  }
}
:focus-visible {
  outline: 3px solid light-dark(#1b2a2a, #f4c56a) !important;
  outline-offset: 2px;
}
/* Headings take focus for screen readers; they are not controls. */
:is(h1, h2, h3):focus-visible {
  outline: none !important;
}
