export const addOns = {};
