export const NOT_SAVED = 'That was not saved. Check that this device has free space, then try again.';
