import { expect, test } from './fixtures';

test('an Admin brings in a register from Excel, correcting one column', async ({
  org,
  phone,
  page,
}) => {
  await phone.signIn(org.admin);
  await phone.openTab('Assets');
  await page.getByRole('button', { name: 'Import assets' }).click();

  const register = 'Register;;\r\nSite;Asset Name;Where\r\nKöln Depot;Wärmepumpe;Cellar\r\n';
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await chooser
  ).setFiles({
    name: 'register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(register, 'latin1'),
  });
  await expect(page.getByText('1 new site: Köln Depot')).toBeVisible();

  await page.getByRole('button', { name: /Where.*Left out/ }).click();
  await page.getByRole('radio', { name: 'Location' }).click();
  await expect(page.getByRole('button', { name: /Where.*Location/ })).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /Wärmepumpe.*Cellar/ })).toBeVisible();
});
