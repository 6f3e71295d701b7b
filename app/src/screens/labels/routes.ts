import type { Feature } from '../../navigation/routes';
import { LabelsScreen } from './LabelsScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** One asset, or else those that the list's search finds. */
    Labels: { assetId?: string; q?: string };
  }
}

export const labels: Feature = { screens: { Labels: LabelsScreen } };
