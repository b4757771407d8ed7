export * from './co2.js';
export * from './measureUsage.js';
export * from './projection.js';
export * from './register.js';
export * from './usageModel.js';
export * from './usageReport.js';
