export * from './contact';
export * from './limits';
