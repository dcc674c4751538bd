import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  uses24HourClock(): boolean;
  /** Emitted when the system time is set or the time zone changes. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemClock');
