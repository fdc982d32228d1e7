import path from 'node:path';
export const ROOT_DIRECTORY = path.join(__dirname, '../..');
