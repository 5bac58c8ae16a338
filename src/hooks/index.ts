export * from './useLeaveGuard';
export * from './useStore';
export * from './useTask';
