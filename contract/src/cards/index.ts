export * from './inputs';
export * from './models';
