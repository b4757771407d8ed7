export * from './message.js';
export * from './thread.js';
