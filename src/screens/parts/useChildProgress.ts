import { useProgressQuery } from '../../store';
import { useChild } from './ChildContext';

/** The current child's progress. The start of a refetch causes no render. */
export default function useChildProgress() {
  return useProgressQuery(useChild().id, {
    selectFromResult: ({ data, error, isError }) => ({
      progress: data,
      error,
      isError,
    }),
  });
}
