export const reducers = {};
