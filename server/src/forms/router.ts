export const formRouter = {};
