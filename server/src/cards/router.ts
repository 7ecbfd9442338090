export const cardRouter = {};

export const cardFileHandlers = {};
