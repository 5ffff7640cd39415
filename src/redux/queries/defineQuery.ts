import { useIsFocused } from '@react-navigation/native';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { useRef } from 'react';
import type { Topic } from '../../db/change';
import type { Database } from '../../db/database';
import { STORED_KINDS } from '../../domain/records/kinds';
import type { Settings } from '../../domain/settings';
import { databaseNamed } from '../databases';

export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: [...STORED_KINDS, 'drafts', 'meta', 'templateUses'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export interface Query<Result> {
  /** The latest result; while the argument changes, the one before. */
  data?: Result;
  error?: unknown;
  refetch: () => unknown;
}

/** Leaves out the progress of a refetch, which would draw every list again on each autosave. */
const selectFromResult = ({ data, error }: Query<unknown>) => ({ data, error });

/**
 * A hook over a repository function, which runs again after each commit that touches one of `topics`.
 * On a screen that is out of sight it keeps its result, and runs again when the screen returns.
 */
export function defineQuery<Result, Arg = void>(
  name: string,
  topics: Topic[],
  read: (database: Database, arg: Arg) => Promise<Result>,
): (arg: Arg, options?: { skip: boolean }) => Query<Result> {
  const { endpoints } = queryCache.injectEndpoints({
    overrideExisting: __DEV__ || 'throw',
    endpoints: build => ({
      [name]: build.query<unknown, unknown>({
        providesTags: topics,
        async queryFn(arg, { getState }) {
          try {
            const { databaseName } = (getState() as { settings: Settings }).settings;
            return { data: (await read(await databaseNamed(databaseName), arg as Arg)) ?? null };
          } catch (error) {
            return { error };
          }
        },
      }),
    }),
  });
  const useQuery = endpoints[name]?.useQuery as (arg: Arg, options: object) => Query<Result>;
  return function useResult(arg, options) {
    const answered = useRef(false);
    const resting = !useIsFocused() && answered.current && topics.length > 0;
    const query = useQuery(arg, { skip: resting || options?.skip, selectFromResult });
    answered.current = query.data !== undefined;
    return query;
  };
}
