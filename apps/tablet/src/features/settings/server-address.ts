import * as v from 'valibot';

const EXAMPLE = 'Type an address like https://classroom.school.example or http://192.168.1.20:8080.';

/** Empty, or an http(s) address with no password, query or trailing slash. */
export const serverAddress = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(?:https?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[\w./~-]*)?)?$/i, EXAMPLE),
  v.transform((address) => address.replace(/\/$/, '')),
);
