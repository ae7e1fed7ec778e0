export function buzz() {}
