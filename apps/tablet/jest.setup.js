// A tablet has no Buffer. Seeing Node's, this library would take Expo's UTF-8-only TextDecoder for a full one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
