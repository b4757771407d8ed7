export * from './signUp.js';
