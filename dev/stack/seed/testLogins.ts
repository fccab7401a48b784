import type { Profile } from '../api/accounts';

export const PROFILES = {
  owner: { email: 'ingrid@example.com', displayName: 'Ingrid Berg', phone: '912 34 567' },
  member: { email: 'jonas@example.com', displayName: 'Jonas Berg', phone: '923 45 678' },
  manager: { email: 'marit@example.com', displayName: 'Marit Haugen', phone: '934 56 789' },
  neighbour: { email: 'ola@example.com', displayName: 'Ola Strand' },
  secondNeighbour: { email: 'amina@example.com', displayName: 'Amina Yusuf' },
} satisfies Record<string, Profile>;

export const TEST_LOGINS = [
  { ...PROFILES.owner, description: 'Admin of Solbakken 4B, with every device type' },
  { ...PROFILES.member, description: 'Member of Solbakken 4B' },
  { ...PROFILES.manager, description: 'Manager of Solbakken borettslag' },
  { ...PROFILES.neighbour, description: 'Neighbour in Solbakken 3B' },
];
