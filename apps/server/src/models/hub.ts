import * as v from 'valibot';
import { Problem, safeDescription } from '../problem';

/** This model cannot be had or run here, though another might. */
export class ModelUnavailable extends Problem {}

export interface HubFile {
  name: string;
  url: string;
  size: number;
  sha256?: string;
}

export interface Listing {
  commit: string;
  licence: string;
  files: HubFile[];
}

const LISTING_TIMEOUT_MS = 30_000;

const listingSchema = v.object({
  sha: v.pipe(v.string(), v.hexadecimal()),
  cardData: v.optional(v.object({ license: v.fallback(v.optional(v.string()), undefined) }), {}),
  siblings: v.array(
    v.object({
      rfilename: v.string(),
      size: v.number(),
      lfs: v.optional(v.object({ sha256: v.optional(v.string()) })),
    }),
  ),
});

/** The hub answers 401 for a name that does not exist, as well as for a private one. */
export function rejectIfRefused({ status }: Response): void {
  if ([401, 403, 404].includes(status)) throw new ModelUnavailable(`the hub does not serve it (HTTP ${status}).`);
}

export const unreachable = (url: string, cause: string): Problem =>
  new Problem(
    `Could not download from ${new URL(url).host} (${cause}). Check the connection and start again: ` +
      'the download carries on where it stopped. With no internet, copy the models folder from another computer.',
  );

/** A repository's files, each addressed by commit so that a resumed download cannot mix two versions. */
export async function listRepository(hub: string, repo: string, revision = 'main'): Promise<Listing> {
  const response = await fetch(`${hub}/api/models/${repo}/revision/${revision}?blobs=true`, {
    signal: AbortSignal.timeout(LISTING_TIMEOUT_MS),
  }).catch((error) => Promise.reject(unreachable(hub, safeDescription(error))));
  rejectIfRefused(response);
  if (!response.ok) throw unreachable(hub, `HTTP ${response.status}`);
  const listing = v.safeParse(listingSchema, await response.json().catch(() => undefined));
  if (!listing.success) throw unreachable(hub, 'something else answered, perhaps a web filter');
  const { sha, cardData, siblings } = listing.output;
  return {
    commit: sha,
    licence: cardData.license ?? 'not stated',
    files: siblings.map(({ rfilename: name, size, lfs }) => ({
      name,
      size,
      sha256: lfs?.sha256,
      url: `${hub}/${repo}/resolve/${sha}/${name}`,
    })),
  };
}
