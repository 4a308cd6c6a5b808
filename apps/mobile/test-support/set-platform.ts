import { Platform } from 'react-native';

/** Overrides the preset's platform. `version` is a string on iOS and the API level on Android. */
export function setPlatform(name: 'ios' | 'android', version: string | number): void {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
