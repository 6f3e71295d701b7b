import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { rig } from '../../../../dev/jest/rig';
import { TestPhone, until } from '../../../../dev/jest/TestPhone';
import { useSiteTree } from './useSiteTree';

test('far down, an asset that is added to an earlier site takes no rows away', async () => {
  const annex = await rig.org.admin.create('/sites', { name: 'Annex' });
  const works = await rig.org.admin.create('/sites', { name: 'Works' });
  const addPump = ({ id }, number) =>
    rig.org.admin.create('/assets', { siteId: id, name: `Pump ${number}` });
  await Promise.all(range(251).map(number => addPump(works, number)));
  const phone = await TestPhone.of(rig.org.admin);
  const { result } = phone.mount(useSiteTree);
  const rows = () => result.current.list.items;
  for (const length of [50, 100, 150, 200]) {
    await until(() => expect(rows().length).toBe(length + 2));
    act(() => result.current.list.onView([rows().at(-1).id]));
    act(() => result.current.list.loadMore());
  }

  await addPump(annex, 251);

  await until(() => expect(rows()[0].assetCount).toBe(1));
  expect(rows().length).toBeGreaterThan(200);
});
