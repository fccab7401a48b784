export const settings = { title: 'Innstillinger' };
