import type { Profile } from "@/domain/records/profile";
import type { RecordPatch } from "@/domain/records/synced-record";
import { updateProfile } from "@/lib/database/repositories/profile-repository";
import { type LocalMutation, useLocalMutation } from "@/lib/queries/local-mutation";

export const useUpdateProfileMutation = (): LocalMutation<RecordPatch<Profile>> =>
  useLocalMutation(updateProfile);
