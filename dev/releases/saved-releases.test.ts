import { expect } from 'vitest';
import { test } from '../../server/test/fixtures';
import { withBearer } from '../rig/api-client';
import { readSavedJson, savedReleases, upgradeFrom } from './saved-releases';

test.for(savedReleases)(
  'the database of %s opens with everything in it',
  async (version, { server }) => {
    await upgradeFrom(server, version);
    const { refreshToken, replies } = await readSavedJson(version, 'replies.json');
    const { accessToken } = await server.anonymous.create('/auth/refresh', { refreshToken });
    const admin = withBearer(server.url, accessToken);

    expect(replies['/work-orders?limit=200'].items).not.toEqual([]);
    for (const [path, saved] of Object.entries(replies)) {
      const { body } = await admin.get(path);
      expect.soft(JSON.parse(JSON.stringify(body)), path).toMatchObject(saved);
    }
  },
);
