export const homes = { title: 'Hjem', accessLost: 'Du har ikke lenger tilgang til det hjemmet.' };
