// @flow strict
// React Native's codegen reads these annotations and generates the native interfaces from them.
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type Region = { id: string, lat: number, lng: number, radiusMeters: number };
type EntryEvent = { eventId: string, regionId: string, timestampMs: number };

export interface Spec extends TurboModule {
  +setRegions: (regions: Array<Region>) => Promise<void>;
  +getPendingEvents: () => Promise<Array<EntryEvent>>;
  +acknowledgeEvents: (eventIds: Array<string>) => Promise<void>;
  +onRegionEntered: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeGeofence'): Spec);
