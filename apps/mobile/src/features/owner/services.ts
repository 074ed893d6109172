export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
}

/** The device capabilities that only this feature uses. */
export interface OwnerServices {
  /** Opens the system's document picker. Resolves to undefined when the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}
