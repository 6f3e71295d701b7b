import { execa } from 'execa';
import { findProgram } from '../dev/rig/find-program';
import { buildPreview } from '../dev/stand-in/preview';

export default async function build() {
  process.env.CHROMIUM_PATH ||= findProgram('chromium', 'chromium') ?? '';
  if (process.env.CHROMIUM_PATH) await Promise.all([buildPreview(), execa`npm run build:stand-in`]);
}
