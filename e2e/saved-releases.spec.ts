import { readSavedJson, savedReleases, upgradeFrom } from '../dev/releases/saved-releases';
import { expect, test } from './fixtures';

async function restorePhone({ storage, documents }) {
  Object.assign(localStorage, storage);
  const folder = await caches.open('documents');
  for (const [path, bytes] of documents)
    await folder.put(path, new Response(new Uint8Array(bytes)));
}

for (const version of savedReleases) {
  test(`a phone last used with ${version} opens offline, then sends its whole queue`, async ({
    server,
    phone,
    page,
  }) => {
    await upgradeFrom(server, version);
    const saved = await readSavedJson(version, 'phone.json');
    server.faults.add('offline');
    await phone.open();
    await page.getByRole('textbox', { name: /server address/i }).waitFor();
    await page.evaluate(
      restorePhone,
      JSON.parse(JSON.stringify(saved).replaceAll(saved.address, server.address)),
    );

    await page.goto('about:blank');
    await phone.open(`wrenchline://work-orders/${saved.orderId}`);
    await phone.see('Written in the basement.');
    await phone.see('7 changes waiting');

    const rowCounts = async () => {
      const count = async table =>
        (await server.services.store.read.selectFrom(table).selectAll().execute()).length;
      return Promise.all(['workOrders', 'photos', 'stepAnswers', 'readings'].map(count));
    };
    const before = await rowCounts();
    server.faults.clear();
    await expect.poll(rowCounts, { timeout: 40_000 }).toEqual(before.map(count => count + 1));
    await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
    await phone.see('Started by Tomas Rivera');
    await phone.see('Written in the basement.');
    await expect.poll(() => server.requests).toContain('PATCH /notifications');
  });
}
