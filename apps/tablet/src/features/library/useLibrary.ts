import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { STORED, useStore } from '../../data/hooks';
import { PAGE_SIZE, type LibraryFilter } from '../../data/library';

export function useLibrary(filter: LibraryFilter) {
  const { library } = useStore();
  const pages = useInfiniteQuery({
    queryKey: [STORED, 'library', filter],
    // In a large Library, each letter typed would otherwise wait for the search of every letter before it.
    queryFn: ({ pageParam, signal }) => library.list(filter, pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: (last, all) => (last.length === PAGE_SIZE ? all.length * PAGE_SIZE : undefined),
    // The rows stay put between keystrokes.
    placeholderData: keepPreviousData,
  });
  const tools = useQuery({ queryKey: [STORED, 'library-tools'], queryFn: library.toolIds });
  return {
    rows: pages.data?.pages.flat(),
    /** Empty when nothing at all is saved. */
    toolIds: tools.data,
    failed: pages.isError || tools.isError,
    retry: () => Promise.all([pages.refetch(), tools.refetch()]),
    hasMore: pages.hasNextPage,
    loadMore: () => pages.hasNextPage && !pages.isFetching && pages.fetchNextPage(),
  };
}
