export const adminRouter = {};

export const adminFileHandlers = {};
