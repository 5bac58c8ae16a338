export * from './CrashBoundary';
export * from './FailureView';
