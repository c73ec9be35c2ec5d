/** The top mark in a grid of ratings, which has to be found at a glance on screen and on paper. */
export const standsOut = (cell: string | undefined): boolean => cell?.toLowerCase() === 'high';
