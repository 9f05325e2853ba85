/** @jest-environment jsdom */
import { File as FileWithText } from 'node:buffer';
import { backupFiles } from './backupFiles';

test('an export is downloaded under its name, and its memory is freed later', async () => {
  jest.useFakeTimers();
  URL.createObjectURL = jest.fn(() => 'blob:backup');
  URL.revokeObjectURL = jest.fn();
  const click = jest.spyOn(HTMLAnchorElement.prototype, 'click').mockImplementation();

  expect(await backupFiles.save('ambledoro.json', '{}', 'application/json')).toBe('saved');
  const [link] = click.mock.contexts;
  expect([link.download, link.href]).toEqual(['ambledoro.json', 'blob:backup']);
  expect(URL.createObjectURL).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'application/json', size: 2 }),
  );
  expect(URL.revokeObjectURL).not.toHaveBeenCalled();

  jest.runAllTimers();
  expect(URL.revokeObjectURL).toHaveBeenCalledWith('blob:backup');
});

test('a file of any type can be picked, and tells its size before it is read', async () => {
  const picking = backupFiles.pick();
  const input = document.querySelector('input');
  Object.defineProperty(input, 'files', { value: [new FileWithText(['"Zoë"'], 'backup.txt')] });
  input.dispatchEvent(new Event('change'));

  const file = await picking;
  expect(input.accept).toBe('');
  expect(file.bytes).toBe(6);
  expect(await file.readText()).toBe('"Zoë"');
});

test('a cancelled chooser gives null', async () => {
  const picking = backupFiles.pick();
  document.querySelector('input').dispatchEvent(new Event('cancel'));

  expect(await picking).toBeNull();
});
