import { enumLabel } from '../../i18n';
import type { Tone } from '../../theme';
import { Pill, type PillProps } from '../ui';

interface Props extends Pick<PillProps, 'size'> {
  priority: string;
}

const TONES: Record<string, Tone> = {
  low: 'lime',
  medium: 'yellow',
  high: 'danger',
  urgent: 'urgent',
};

export function PriorityPill({ priority, size }: Props) {
  return <Pill label={enumLabel('priority', priority)} tone={TONES[priority]} size={size} />;
}
