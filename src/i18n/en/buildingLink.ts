export const buildingLink = {};
