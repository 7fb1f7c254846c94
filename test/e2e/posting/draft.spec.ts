import { expect, test } from '../support';
import { getField, openLoadForm } from './steps';

test('a restored draft shows the issue of a field below the first screen', async ({
  scenario,
  openPhone,
}) => {
  const page = await openPhone(await scenario.createShipper());
  const form = await openLoadForm(page);
  await getField(page, 'Target price').fill('0');
  await getField(page, 'Target price').blur();
  const expectedMessage = await form.getByRole('alert').innerText();

  await page.reload();
  await openLoadForm(page);

  await expect(form.getByRole('alert')).toHaveText(expectedMessage);
});
