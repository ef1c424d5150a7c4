export const keyValue = localStorage;
