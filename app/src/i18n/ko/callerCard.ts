export const callerCard = {};
