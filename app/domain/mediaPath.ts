/** Relative to the documents directory. A backup archives its contents. */
export const MEDIA_ROOT_DIRECTORY = 'media';

/** One level below the root, because Android archives a subdirectory in linear time and direct children in quadratic. */
export const MEDIA_DIRECTORY = `${MEDIA_ROOT_DIRECTORY}/files`;
