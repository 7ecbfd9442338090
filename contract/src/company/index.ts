export * from './bizNo';
export * from './models';
