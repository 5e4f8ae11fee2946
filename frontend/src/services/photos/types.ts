/** A JPEG on this device, already resized. */
export interface LocalPhoto {
  uri: string;
}

export interface UploadedPhoto {
  key: string;
}

/** A photo in a form: just picked, or on the server already. */
export type ChosenPhoto = LocalPhoto | UploadedPhoto;

export type PhotoSource = 'camera' | 'gallery';

/** No photos means that the picker was cancelled. */
export type Picked = LocalPhoto[] | 'denied';
