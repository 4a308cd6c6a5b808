import type { Profile } from '@/types/api';

export type OwnerFormValues = Pick<Profile, 'name' | 'photoUrl' | 'gender' | 'accountType'>;

export function getOwnerFormValues({
  name,
  photoUrl,
  gender,
  accountType,
}: Profile): OwnerFormValues {
  return { name, photoUrl, gender, accountType };
}
