export const myCard = {};
