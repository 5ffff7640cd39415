/** How many databases the device can hold. */
export const MAX_DATABASES: number = Infinity;
