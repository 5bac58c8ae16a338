export * from './alerts-reducer';
export * from './record-actions';
export * from './root-reducer';
export * from './rules-reducer';
export * from './session-reducer';
export * from './settings-reducer';
export * from './stays-reducer';
export * from './vault-reducer';
