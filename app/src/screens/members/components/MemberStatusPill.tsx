import type { MemberStatus, OrNewer } from '@domain/vocabulary';
import { Pill } from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import type { Tone } from '../../../theme';

interface Props {
  status: OrNewer<MemberStatus>;
}

const TONES: Partial<Record<OrNewer<MemberStatus>, Tone>> = {
  active: 'leaf',
  invited: 'muted',
  deactivated: 'danger',
};

export function MemberStatusPill({ status }: Props) {
  return <Pill dot label={enumLabel('memberStatus', status)} tone={TONES[status]} />;
}
