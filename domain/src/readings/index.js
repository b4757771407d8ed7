export * from './readingRequest.js';
export * from './readingRules.js';
