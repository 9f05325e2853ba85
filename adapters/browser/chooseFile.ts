/** Opens the browser's file chooser, which needs a recent tap. Null when the user cancels. */
export function chooseFile(attributes: Record<string, string> = {}): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari sends no events to an input outside the document.
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
