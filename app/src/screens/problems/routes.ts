import type { Feature } from '../../navigation/routes';
import { ReportProblemScreen } from './ReportProblemScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    ReportProblem: { assetId: string; assetName: string };
  }
}

export const problems: Feature = { screens: { ReportProblem: ReportProblemScreen } };
