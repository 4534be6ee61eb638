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

/** RTK Query takes `undefined` for a missing answer, so a write gives null. */
function writeViaStore<Arg>(call: (store: Store, arg: Arg) => Promise<void>) {
  return viaStore((store, arg: Arg) => call(store, arg).then(() => null));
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

    addProfile: build.mutation<null, Profile>({
      queryFn: writeViaStore((store, profile) => store.addProfile(profile)),
      invalidatesTags: ['Profiles'],
    }),
    updateProfile: build.mutation<null, ProfileChange>({
      queryFn: writeViaStore((store, change) => store.updateProfile(change)),
      invalidatesTags: ['Profiles'],
    }),
    deleteProfile: build.mutation<null, string>({
      queryFn: writeViaStore((store, profileId) =>
        store.deleteProfile(profileId),
      ),
      invalidatesTags: ['Profiles', 'Progress', 'Evaluation'],
    }),
    resetProgress: build.mutation<null, string>({
      queryFn: writeViaStore((store, profileId) =>
        store.resetProgress(profileId),
      ),
      invalidatesTags: ['Progress', 'Evaluation'],
    }),
    saveAttempt: build.mutation<null, Attempt>({
      queryFn: writeViaStore((store, attempt) => store.saveAttempt(attempt)),
      invalidatesTags: ['Evaluation'],
    }),
    finishSet: build.mutation<PlayOutcome, Play>({
      queryFn: viaStore((store, play) => store.saveSetResult(play)),
      invalidatesTags: ['Progress', 'Evaluation'],
    }),
    markVideoWatched: build.mutation<null, VideoView>({
      queryFn: writeViaStore((store, view) => store.markVideoWatched(view)),
      invalidatesTags: ['Progress'],
    }),
    changeSettings: build.mutation<null, Partial<Settings>>({
      queryFn: writeViaStore((store, change) => store.setSettings(change)),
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
    changeGate: build.mutation<null, GateState>({
      queryFn: writeViaStore((store, gate) => store.setGate(gate)),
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
