/* CropDialog.tsx fills in the variables from the app's theme. */

.crop-dialog[open] {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  box-sizing: border-box;
  width: 400px;
  max-width: calc(100% - 2 * var(--gap));
  max-height: calc(100% - 2 * var(--gap));
  padding: var(--gutter);
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
  color: var(--text);
}

.crop-dialog::backdrop {
  background: var(--scrim);
}

.crop-dialog :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.crop-dialog h2 {
  margin: 0;
  font: 20px var(--font-extra-bold);
}

.crop-dialog p {
  margin: 4px 0 0;
  color: var(--secondary);
  font: 14px var(--font-medium);
}

.crop-photo {
  position: relative;
  /* In a short window the photo gives way, so that the buttons stay in view. */
  flex: 0 1 min(362px, 80vw);
  overflow: hidden;
  border-radius: var(--pill-radius);
  background: var(--raised);
}

.crop-photo :focus-visible {
  outline: 3px solid var(--button);
  outline-offset: -3px;
}

.crop-dialog label,
.crop-dialog form {
  display: flex;
  align-items: center;
  gap: var(--gap);
}

.crop-dialog label {
  color: var(--secondary);
  font: 12px var(--font-bold);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.crop-dialog input,
.crop-dialog button {
  flex: 1;
  min-width: 0;
  min-height: var(--target);
  margin: 0;
  cursor: pointer;
}

.crop-dialog input {
  accent-color: var(--accent);
}

.crop-dialog button {
  border: 0;
  border-radius: var(--pill-radius);
  background: var(--raised);
  color: var(--text);
  font: 16px var(--font-extra-bold);
}

.crop-dialog button[value='accept'] {
  background: var(--button);
  color: var(--on-button);
}

.crop-dialog button:is(:active, :disabled) {
  opacity: 0.7;
}

/* A phone on its side has the photo beside the controls. */
@media (max-height: 420px) and (min-width: 520px) {
  .crop-dialog[open] {
    display: grid;
    grid-template-columns: 230px 1fr;
    column-gap: var(--gutter);
    width: 580px;
  }

  .crop-photo {
    grid-area: 1 / 1 / span 3;
    aspect-ratio: 1;
  }

  .crop-dialog form {
    align-self: end;
  }
}
