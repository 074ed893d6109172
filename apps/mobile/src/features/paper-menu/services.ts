export interface MenuPhoto {
  /** At most `PHOTO_LIMITS.sideLength` pixels on each side, and without metadata. */
  jpeg: Uint8Array<ArrayBuffer>;
  thumbnailUri: string;
}

/** The device capabilities that only this feature uses. A dismissed camera or gallery gives no photos. */
export interface PaperMenuServices {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<MenuPhoto[]>;
  choosePhotos(maxCount: number): Promise<MenuPhoto[]>;
}
