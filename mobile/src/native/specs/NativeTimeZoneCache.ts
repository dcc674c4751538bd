import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Discards the UTC offsets that Hermes caches for `Date`, so that it reads the current zone. */
  reset(): void;
}

// The `Cxx` suffix tells codegen that one C++ class implements the module for both platforms.
export default TurboModuleRegistry.getEnforcing<Spec>('TimeZoneCacheCxx');
