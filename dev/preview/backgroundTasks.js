export function startBackgroundTasks() {}
