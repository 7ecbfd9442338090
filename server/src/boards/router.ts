export const boardRouter = {};
