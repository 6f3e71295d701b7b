import type { Role } from '@domain/vocabulary';

export const teams = {
  Refrigeration: { trade: 'refrigeration', description: 'Coolers, freezers and ice machines' },
  Ventilation: { trade: 'ventilation', description: 'Air handlers, ducts and extract fans' },
  'Heating & Water': { trade: 'heating', description: 'Boilers, pumps and pipework' },
  Electrical: { trade: 'electrical', description: 'Lighting, panels and standby power' },
};
export type TeamName = keyof typeof teams;

export const FOUNDER = 'Helen Osei';

/** In the order in which they joined, which settles ties in assignment. */
export const staff = [
  { name: 'Tomas Rivera', role: 'technician', teams: ['Refrigeration'] },
  { name: 'Aiko Mori', role: 'technician', teams: ['Ventilation'] },
  { name: 'Sam Whitlock', role: 'technician', teams: ['Heating & Water'] },
  { name: 'Nora Lind', role: 'manager', teams: ['Refrigeration', 'Heating & Water'] },
  { name: 'Leila Brandt', role: 'manager', teams: ['Ventilation', 'Electrical'] },
  { name: 'Emil Kovac', role: 'technician', teams: ['Refrigeration', 'Ventilation'] },
  {
    name: 'Owen Dacosta',
    role: 'technician',
    teams: ['Ventilation', 'Heating & Water', 'Electrical'],
  },
  { name: 'Colm Farrow', role: 'technician', teams: ['Electrical'] },
] as const satisfies { name: string; role: Role; teams: TeamName[] }[];

export type PersonName = typeof FOUNDER | (typeof staff)[number]['name'];

export const emailOf = (name: string): string =>
  `${name.replace(/ .*/, '').toLowerCase()}@alderquay.example`;

export const logins = [
  { role: 'Admin', name: FOUNDER },
  { role: 'Manager', name: 'Nora Lind' },
  { role: 'Technician', name: 'Tomas Rivera' },
].map(login => ({ ...login, email: emailOf(login.name) }));
