export function tellHost() {}
