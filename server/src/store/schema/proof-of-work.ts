import type { StepKind } from '@domain/api/checklists';
import type { Flag } from '../flag';
import type { Owned } from './owned';

interface Signed {
  memberId: string;
  at: number;
  deviceAt: number | null;
}

export interface ProofOfWorkTables {
  checklists: Owned & {
    name: string;
    foldedName: string;
    /** JSON: `Step[]`. */
    steps: string;
    archivedAt: number | null;
    createdAt: number;
  };
  /** An order's own copy of a checklist, which later edits to the list can't alter. */
  orderSteps: Owned & {
    workOrderId: string;
    position: number;
    label: string;
    kind: StepKind;
    required: Flag;
    min: number | null;
    max: number | null;
    unit: string;
    /** The latest of its answers. */
    answerId: string | null;
    followUpId: string | null;
  };
  /** Earlier answers are kept, so that replaying one can't undo its correction. */
  stepAnswers: Owned &
    Signed & {
      stepId: string;
      /** JSON: `AnswerValue`. */
      value: string;
      note: string;
    };
  photos: Owned & Signed & { workOrderId: string };
  /** Both are JPEG. */
  photoImages: { id: string; thumbnail: Uint8Array; full: Uint8Array };
}
