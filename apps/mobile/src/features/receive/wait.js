/** A wait as a rough figure, never under a minute: '3 min'. */
export const formatWait = (seconds) => `${Math.max(Math.ceil(seconds / 60), 1)} min`;
