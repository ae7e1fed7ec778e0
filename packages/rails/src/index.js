export { RailsError, createRails, everyPartAt } from './client.js';
export { startConnector } from './connector.js';
export { createEventSender, verifyEvent } from './events.js';
export { EVENTS, PARTS, ROUTES } from './protocol.js';
export * as schemas from './schemas.js';
export { ConnectorError, railsRouter } from './serve.js';
