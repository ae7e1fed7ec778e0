export function hideFromAppSwitcher() {}
