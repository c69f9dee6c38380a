import { makerProfileSchema, PROFILE_ELEMENT_ID, type MakerProfile } from '@companion/domain';
import Constants from 'expo-constants';

/** One web build serves any maker, so the profile that the server put in the page comes first. */
export function builtInProfile(): MakerProfile {
  const served = document.getElementById(PROFILE_ELEMENT_ID)?.textContent;
  return makerProfileSchema.parse(served ? JSON.parse(served) : Constants.expoConfig?.extra?.profile);
}
