import { enumLabel } from '../../i18n';
import type { Tone } from '../../theme';
import { Pill, type PillProps } from '../ui';

interface Props extends Pick<PillProps, 'size'> {
  status: string;
}

export const STATUS_TONES: Record<string, Tone> = {
  open: 'neutral',
  in_progress: 'amber',
  on_hold: 'violet',
  completed: 'success',
  cancelled: 'muted',
};

export function StatusPill({ status, size }: Props) {
  return <Pill label={enumLabel('status', status)} tone={STATUS_TONES[status]} size={size} />;
}
