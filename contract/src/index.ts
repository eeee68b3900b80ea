export * from './account.ts';
export * from './check.ts';
export * from './limits.ts';
export * from './link.ts';
export * from './problem.ts';
export * from './quota-week.ts';
export * from './summary.ts';
export * from './verdict.ts';
