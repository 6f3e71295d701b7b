import type { NewChecklist } from '@domain/api/checklists';

/** A checklist with one step of each kind. */
export const inspection: NewChecklist = {
  name: 'Cooler inspection',
  steps: [
    { label: 'Brush the condenser coil', kind: 'tick' },
    { label: 'Door seals all round', kind: 'pass_fail' },
    { label: 'Air temperature', kind: 'number', min: 0, max: 5, unit: '°C' },
    { label: 'Anything else to note', kind: 'text', required: false },
  ],
};
