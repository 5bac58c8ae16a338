import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setHidden(hidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeScreenPrivacy');
