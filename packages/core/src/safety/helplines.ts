interface Helpline {
  name: string;
  /** How to reach it, in words a child can follow. */
  contact: string;
}

export interface RegionHelp {
  helplines: readonly Helpline[];
  emergency: string;
}

// Taken from stored copies of each service's pages and not checked live. No model ever writes a number.
const BY_REGION = new Map<string, RegionHelp>([
  ['GB', { helplines: [{ name: 'Childline', contact: 'Call 0800 1111' }], emergency: '999' }],
  ['IE', { helplines: [{ name: 'Childline', contact: 'Call 1800 66 66 66' }], emergency: '112' }],
  [
    'US',
    {
      helplines: [
        { name: '988 Lifeline', contact: 'Call or text 988' },
        { name: 'Childhelp', contact: 'Call 1-800-422-4453' },
      ],
      emergency: '911',
    },
  ],
  [
    'CA',
    {
      helplines: [{ name: 'Kids Help Phone', contact: 'Call 1-800-668-6868, or text CONNECT to 686868' }],
      emergency: '911',
    },
  ],
  ['AU', { helplines: [{ name: 'Kids Helpline', contact: 'Call 1800 55 1800' }], emergency: '000' }],
  [
    'NZ',
    {
      helplines: [
        { name: 'Youthline', contact: 'Call 0800 376 633' },
        { name: 'Need to talk?', contact: 'Call or text 1737' },
      ],
      emergency: '111',
    },
  ],
]);

/** By ISO 3166 code. Any other region gets no number, since a wrong one is worse than none. */
export const helpForRegion = (region = ''): RegionHelp | undefined => BY_REGION.get(region.toUpperCase());
