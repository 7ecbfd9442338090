export * from './errorCodes';
export * from './errors';
export * from './route';
export * from './values';
