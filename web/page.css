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

/* Keeps a covered screen from the keyboard. With `display: none`, its lists would draw every row. */
[aria-hidden='true'] :is([data-testid='screen'], [data-testid='tabs']) {
  visibility: hidden;
}

/* A `hidden` overflow would scroll to a focused button that is still sliding in, and stay there. */
[data-testid='sheet'] > div {
  overflow: clip !important;
}
