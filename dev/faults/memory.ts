import { withBearer } from '../rig/api-client';

/** Start the server with these to measure it. */
export const withMetrics = { METRICS_TOKEN: 'only-for-the-fault-tests' };

export async function residentMegabytes(url: string): Promise<number> {
  const reply = await withBearer(url, withMetrics.METRICS_TOKEN).get('/metrics');
  const bytes = /^process_resident_memory_bytes (\d+)/m.exec(reply.body as string)?.[1];
  return Math.round(Number(bytes) / 2 ** 20);
}
