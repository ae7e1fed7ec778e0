export { paidAddresses } from './deposits.js';
export { createFollower } from './follower.js';
export { EVENTS_DUE, eventOutbox } from './outbox.js';
export { rescan } from './rescan.js';
export { statementPage } from './statement.js';
