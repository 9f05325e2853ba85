@font-face {
  font-family: Manrope-Medium;
  src: url('../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: dark light;
  /* Left to itself, Firefox can put a white scrollbar on a dark page. */
  scrollbar-color: gray transparent;
  background: light-dark(white, black);
  font-family: Manrope-Medium, sans-serif;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  background: light-dark(white, black);
}

:focus-visible {
  outline: 2px solid light-dark(black, white);
  outline-offset: 1px;
}

input:focus-visible {
  outline-offset: -2px;
}

.glyph {
  position: relative;
  width: 1em;
  height: 1em;
  font-family: MaterialDesignIcons;
  line-height: 1;
  user-select: none;
}

/* Hides a covered screen, from the keyboard too. With `display: none`, its lists would draw every row. */
[data-coverable][aria-hidden='true'] {
  visibility: hidden;

  /* This skips all styling inside it, which a pulse needs in order to stop. */
  &:not(:has([data-pulse])) {
    content-visibility: hidden;
  }
}

/* A `hidden` overflow would scroll to a focused button that is still sliding in, and stay there. */
[data-slide-stage] > div {
  overflow: clip !important;
}

/* A high-contrast mode drops every fill, so each state that a fill shows is restated here. */
@media (forced-colors: active) {
  /* A box with no text in it is a drawing, such as a bar or a switch. All text has a `dir`. */
  div:not([dir], :has([dir])),
  svg,
  [role='img'],
  [data-keeps-colors] {
    forced-color-adjust: none;
  }

  :is(button, [role='radio'], [role='checkbox']):not([data-keeps-colors], [data-keeps-colors] *) {
    border: 1px solid ButtonText !important;
  }

  :is([aria-checked='true'], [aria-selected='true'], [aria-pressed='true']):not(
    [role='switch'],
    [data-keeps-colors],
    [data-keeps-colors] *
  ) {
    forced-color-adjust: none;
    background-color: Highlight !important;

    :has([dir]) {
      background-color: transparent !important;
    }

    * {
      color: HighlightText !important;
    }
  }
}
