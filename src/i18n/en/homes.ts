export const homes = { title: 'Homes', accessLost: 'You no longer have access to that home.' };
