import type { RecordKind } from '@domain/api/imports';
import type { Feature } from '../../navigation/routes';
import { ReadingImportScreen } from './ReadingImportScreen';
import { RecordImportScreen } from './RecordImportScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    RecordImport: { kind: RecordKind };
    ReadingImport: { sensorId: string };
  }
}

export const imports: Feature = {
  screens: { RecordImport: RecordImportScreen, ReadingImport: ReadingImportScreen },
};
