export * from '../../dev/server/client';
