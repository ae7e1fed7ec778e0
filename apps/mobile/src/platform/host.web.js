/** The sandbox's page frames the web build, and sends its made-up money to whoever is signed in. */
export const tellHost = (userId) => window.parent.postMessage({ userId }, '*');
