import { makerProfileSchema, type MakerProfile } from '@companion/domain';
import Constants from 'expo-constants';

/** The maker's profile as it was when the app was built. It needs no network and no database. */
export function builtInProfile(): MakerProfile {
  return makerProfileSchema.parse(Constants.expoConfig?.extra?.profile);
}
