export const cardForm = {};
