import { nanoid } from 'nanoid/non-secure';

export const PHOTO_FOLDER = 'photos';

/** Never reused, so the saved photo stays whole until the profile points at its successor. */
export const newPhotoPath = (): string => `${PHOTO_FOLDER}/${nanoid()}.jpg`;
