// @flow strict
// React Native's codegen reads these annotations and generates the native interfaces from them.
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  +getAppVersion: () => string;
  +hasMapsKey: () => boolean;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeBuildInfo'): Spec);
