import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { evaluate, type Evaluation } from '../rules/evaluation';
import type { GateState } from '../rules/gate';
import type {
  Attempt,
  Play,
  Profile,
  Progress,
  Settings,
  VideoView,
} from '../rules/records';
import { StoreError, type Fault } from './errors';
import type { PlayOutcome, ProfileChange, Store } from './Store';

/** Makes a `queryFn` of a call to the Store, the thunks' extra argument. */
function viaStore<Arg, Data>(call: (store: Store, arg: Arg) => Promise<Data>) {
  return async (arg: Arg, { extra }: { extra: unknown }) => {
    try {
      return { data: await call(extra as Store, arg) };
    } catch (error) {
      if (error instanceof StoreError) {
        return { error: { fault: error.fault } };
      }
      throw error;
    }
  };
}

export const api = createApi({
  baseQuery: fakeBaseQuery<{ fault: Fault }>(),
  tagTypes: ['Profiles', 'Progress', 'Evaluation', 'Settings'],
  // Entries are small summaries, and only these endpoints change them.
  keepUnusedDataFor: Infinity,
  endpoints: build => ({
    profiles: build.query<Profile[], void>({
      queryFn: viaStore(store => store.listProfiles()),
      providesTags: ['Profiles'],
    }),
    progress: build.query<Progress, string>({
      queryFn: viaStore((store, profileId) => store.getProgress(profileId)),
      providesTags: ['Progress'],
    }),
    evaluation: build.query<Evaluation, string>({
      queryFn: viaStore(async (store, profileId) => {
        const { results } = await store.getProgress(profileId);
        return evaluate(await store.listAttempts(profileId), results);
      }),
      providesTags: ['Evaluation'],
    }),
    settings: build.query<Settings, void>({
      queryFn: viaStore(store => store.getSettings()),
      providesTags: ['Settings'],
    }),
    gate: build.query<GateState, void>({
      queryFn: viaStore(store => store.getGate()),
    }),

    addProfile: build.mutation<void, Profile>({
      queryFn: viaStore((store, profile) => store.addProfile(profile)),
      invalidatesTags: ['Profiles'],
    }),
    updateProfile: build.mutation<void, ProfileChange>({
      queryFn: viaStore((store, change) => store.updateProfile(change)),
      invalidatesTags: ['Profiles'],
    }),
    deleteProfile: build.mutation<void, string>({
      queryFn: viaStore((store, profileId) => store.deleteProfile(profileId)),
      invalidatesTags: ['Profiles', 'Progress', 'Evaluation'],
    }),
    resetProgress: build.mutation<void, string>({
      queryFn: viaStore((store, profileId) => store.resetProgress(profileId)),
      invalidatesTags: ['Progress', 'Evaluation'],
    }),
    saveAttempt: build.mutation<void, Attempt>({
      queryFn: viaStore((store, attempt) => store.saveAttempt(attempt)),
      invalidatesTags: ['Evaluation'],
    }),
    finishSet: build.mutation<PlayOutcome, Play>({
      queryFn: viaStore((store, play) => store.saveSetResult(play)),
      invalidatesTags: ['Progress', 'Evaluation'],
    }),
    markVideoWatched: build.mutation<void, VideoView>({
      queryFn: viaStore((store, view) => store.markVideoWatched(view)),
      invalidatesTags: ['Progress'],
    }),
    changeSettings: build.mutation<void, Partial<Settings>>({
      queryFn: viaStore((store, change) => store.setSettings(change)),
      // A switch moves at once; the refresh puts it back if the write fails.
      onQueryStarted(change, { dispatch }) {
        dispatch(
          api.util.updateQueryData('settings', undefined, settings => ({
            ...settings,
            ...change,
          })),
        );
      },
      invalidatesTags: ['Settings'],
    }),
    changeGate: build.mutation<void, GateState>({
      queryFn: viaStore((store, gate) => store.setGate(gate)),
      // Never undone: a strike counts even if it cannot be written.
      onQueryStarted(gate, { dispatch }) {
        dispatch(api.util.updateQueryData('gate', undefined, () => gate));
      },
    }),
  }),
});

export const {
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
} = api;
