import { DAY, SECOND } from '@domain/durations';
import { delay, range } from 'es-toolkit';
import { Pool } from 'undici';
import { expect, onTestFinished } from 'vitest';
import { repeat } from '../../server/src/platform/timers';
import { isOnPostgres, test } from '../../server/test/fixtures';
import { percentile } from '../bench/scenario';
import { setUpColdStore } from './cold-store';
import { isFullForm, patiently, report, sized } from './form';
import { residentMegabytes, withMetrics } from './memory';

const BATCH = 500;

async function timed(calling) {
  const start = performance.now();
  return { ...(await calling), took: performance.now() - start };
}

function slowest5Percent(replies) {
  const times = replies.map(({ took }) => Math.round(took));
  return percentile(times, 0.95);
}

/** `fetch` is too slow to outpace the server. */
function batchSender({ gateway, deviceIds }) {
  const pool = new Pool(gateway.url);
  onTestFinished(() => pool.destroy());
  let recordedAt = Date.now() - 30 * DAY;
  const reading = place => ({
    externalDeviceId: deviceIds[place % deviceIds.length],
    value: 4,
    recordedAt: (recordedAt += 50),
  });
  async function send(body) {
    const reply = await pool.request({ method: 'POST', path: `/ingest?key=${gateway.key}`, body });
    await reply.body.dump();
    return { status: reply.statusCode, retryAfter: reply.headers['retry-after'] };
  }
  return () => timed(send(JSON.stringify(range(BATCH).map(reading))));
}

/** In batches a millisecond, for senders that wait for each reply. */
async function measureCapacity(sendBatch, duration) {
  const start = performance.now();
  let batches = 0;
  await Promise.all(
    range(16).map(async () => {
      for (; performance.now() - start < duration; batches++) await sendBatch();
    }),
  );
  return batches / (performance.now() - start);
}

/** Sends without waiting, at twice the capacity, or twice what is being accepted if that is more. */
async function flood(sendBatch, capacity, duration) {
  const start = performance.now();
  const sent = [];
  const answered = { 200: 0, 503: 0 };
  while (performance.now() - start < duration || answered[503] === 0) {
    const due = 2 * Math.max(capacity * (performance.now() - start), answered[200]);
    while (sent.length < due) {
      sent.push(
        sendBatch().then(reply => {
          answered[reply.status] += 1;
          return reply;
        }),
      );
    }
    await delay(5);
  }
  return Promise.all(sent);
}

test.runIf(isFullForm || !isOnPostgres)(
  'twice the load is shed, and phones are still answered',
  patiently,
  async ({ installation }) => {
    await installation.serve(withMetrics);
    const coldStore = await setUpColdStore(installation, { sensors: sized(20, BATCH) });
    const { admin } = coldStore.org;
    const order = await coldStore.org.addOrder();
    const sendBatch = batchSender(coldStore);
    const capacity = await measureCapacity(sendBatch, sized(0.5, 10) * SECOND);

    const [reads, writes, memory] = [[], [], []];
    const stopPhone = repeat(250, async () => {
      reads.push(await timed(admin.get('/overview')));
      writes.push(
        await timed(
          admin.post(`/work-orders/${order.id}/events`, { type: 'comment', text: 'Here' }),
        ),
      );
      memory.push(await residentMegabytes(installation.url));
    });
    const replies = await flood(sendBatch, capacity, sized(0, 60) * SECOND).finally(stopPhone);

    const shed = replies.filter(({ status }) => status !== 200);
    expect(shed.filter(({ status, retryAfter }) => status !== 503 || !retryAfter)).toEqual([]);
    expect([...reads, ...writes].filter(({ status }) => status >= 300)).toEqual([]);
    if (!isFullForm) return;

    const halves = [memory.slice(0, memory.length / 2), memory.slice(memory.length / 2)];
    const [earlyPeak, latePeak] = halves.map(half => Math.max(...half));
    report({
      readingsPerSecond: {
        carried: Math.round(capacity * SECOND * BATCH),
        offered: Math.round((replies.length * BATCH) / 60),
      },
      batches: { sent: replies.length, shed: shed.length },
      p95: {
        shed: slowest5Percent(shed),
        read: slowest5Percent(reads),
        write: slowest5Percent(writes),
      },
      megabytes: { earlyPeak, latePeak },
    });
    expect(latePeak).toBeLessThan(1.2 * earlyPeak);
    expect(slowest5Percent(shed)).toBeLessThan(SECOND);
  },
);
