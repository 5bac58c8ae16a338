export * from './detail';
export * from './planner';
export * from './schengen';
