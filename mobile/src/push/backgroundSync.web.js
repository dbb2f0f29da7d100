/** A page syncs only while it is open. */
export async function startBackgroundSync() {}
