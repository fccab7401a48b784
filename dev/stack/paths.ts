import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const HUB_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'hub');
export const DEV_APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const DEV_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');
