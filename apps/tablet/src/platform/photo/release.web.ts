import type * as native from './release';

export const release: typeof native.release = (uri) => URL.revokeObjectURL(uri);
