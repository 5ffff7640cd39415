/** Whether an error means that a part of the app did not arrive. A phone has all of them. */
export const isLoadFailure = (_error: unknown): boolean => false;

export const reloadApp = async (): Promise<void> => {};
