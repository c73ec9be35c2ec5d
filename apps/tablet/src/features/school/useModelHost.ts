import { useQuery } from '@tanstack/react-query';
import { useServer } from '../generation/useServer';

/** Where the server passes text on to, and whether this device allows it. Undefined while that is not known. */
export function useModelHost() {
  const server = useServer();
  const { data, isError, refetch } = useQuery({
    queryKey: ['model-host', server.address],
    async queryFn({ signal }) {
      const health = await server.health(signal);
      return health && { host: health.modelHost, agreed: health.modelHost === (await server.agreedHost()) };
    },
    gcTime: 0,
  });
  return { known: isError ? undefined : (data ?? undefined), refetch };
}
