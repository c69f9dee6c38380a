import { makerProfileSchema, type MakerProfile } from '@companion/domain';
import { preferences } from '@/device/preferences';

const KEY = 'maker-profile';

/** The server's latest profile, unless this build has brought another since. It never fails: Roadside needs it. */
export async function readSavedProfile(builtIn: MakerProfile): Promise<MakerProfile> {
  try {
    const saved = JSON.parse((await preferences.read(KEY)) ?? '{}');
    return saved.replaces === JSON.stringify(builtIn) ? makerProfileSchema.parse(saved.profile) : builtIn;
  } catch {
    return builtIn;
  }
}

export function saveProfile(builtIn: MakerProfile, profile: MakerProfile): Promise<void> {
  return preferences.write(KEY, JSON.stringify({ replaces: JSON.stringify(builtIn), profile }));
}
