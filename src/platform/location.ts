export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationProvider {
  /** Shows no prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts for coarse location only. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null if there is no fix within a short timeout. */
  getCoarseLocation(): Promise<Coordinates | null>;
}
