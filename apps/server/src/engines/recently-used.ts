/** Gives each key a slot of its own until there are `size`, then hands over the one unused for longest. */
export function recentlyUsed<Slot>(size: number, create: () => Slot): (key: string) => Slot {
  const slots = new Map<string, Slot>();
  return (key) => {
    const [oldest = key] = slots.keys();
    const owner = slots.has(key) || slots.size < size ? key : oldest;
    const slot = slots.get(owner) ?? create();
    slots.delete(owner);
    slots.set(key, slot);
    return slot;
  };
}
