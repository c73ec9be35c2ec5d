import * as v from 'valibot';
import { secureStore } from '../secure-store';

const KEY = 'school';

const membershipSchema = v.object({
  address: v.string(),
  joinCode: v.optional(v.string()),
  /** The other computer that a teacher has let the server pass text to. */
  agreedHost: v.optional(v.string()),
});
type Membership = v.InferOutput<typeof membershipSchema>;

/** What was stored for another address does not count, so one server never sees another's code. */
export async function readMembership(address = ''): Promise<Membership> {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), membershipSchema), await secureStore.read(KEY));
  return stored.success && stored.output.address === address ? stored.output : { address };
}

export async function updateMembership(address: string | undefined, change: Omit<Membership, 'address'>) {
  await secureStore.write(KEY, JSON.stringify({ ...(await readMembership(address)), ...change }));
}

export const forgetMembership = () => secureStore.write(KEY, '');
