/** For tests to run as the system would. */
export const tasks = new Map();

export const defineTask = (name, task) => tasks.set(name, task);
