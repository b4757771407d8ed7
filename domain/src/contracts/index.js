export * from './accountDeletion.js';
export * from './legalPages.js';
export * from './signUp.js';
export * from './supplierName.js';
export * from './termination.js';
