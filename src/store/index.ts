export { useAdultLock, useAdultUnlocked } from './adultAccess';
export {
  useAddProfileMutation,
  useChangeGateMutation,
  useChangeSettingsMutation,
  useDeleteProfileMutation,
  useEvaluationQuery,
  useFinishSetMutation,
  useGateQuery,
  useMarkVideoWatchedMutation,
  useProfilesQuery,
  useProgressQuery,
  useResetProgressMutation,
  useSaveAttemptMutation,
  useSettingsQuery,
  useUpdateProfileMutation,
} from './api';
export { createReduxStore } from './createReduxStore';
export type { Store } from './Store';
