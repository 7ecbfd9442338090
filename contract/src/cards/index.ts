export * from './filterKeys';
export * from './inputs';
export * from './models';
