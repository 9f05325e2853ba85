import { expect, test } from './support/app';

test('an error goes as soon as it is untrue, and a new one waits', async ({ app, page }) => {
  const errors = page.getByRole('alert');
  await app.open();
  await app.el('goal-input').fill('5');
  await expect(errors).toHaveCount(0);
  await app.el('goal-input').blur();
  await expect(errors).toHaveText(/Choose a goal/);
  await app.el('goal-input').fill('50');
  await expect(errors).toHaveText(/Choose a goal/);
  await app.el('goal-input').fill('5000');
  await expect(errors).toHaveCount(0);

  await app.tap('onboarding-next');
  await app.el('work-end-input').fill('8:00');
  await app.el('work-start-input').focus();
  await expect(errors).toHaveText(/must end after/);
  await app.el('work-start-input').fill('7:00');
  await expect(errors).toHaveCount(0);
});

test('after a refused submit, typing brings no new error', async ({ app, page }) => {
  const errors = page.getByRole('alert');
  await app.onboard();
  await app.tap('tab-profile');
  await app.el('name-input').clear();
  await app.tap('profile-save');
  await expect(errors).toHaveText('Type a name.');
  await app.el('name-input').fill('x'.repeat(31));
  await expect(errors).toHaveCount(0);
  await app.el('name-input').blur();
  await expect(errors).toHaveText(/30 characters/);
});
