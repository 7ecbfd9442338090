export * from './addOns';
export * from './company';
export * from './links';
export * from './outside';
export * from './records';
export * from './statistics';
export * from './users';
