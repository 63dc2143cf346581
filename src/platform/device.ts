export interface DeviceInfo {
  appVersion: string;
  /** Name and version, such as `Android 15`. */
  operatingSystem: string;
  getDeviceId(): Promise<string>;
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
  /** Returns the ISO 4217 code of the device's region. */
  getCurrency(): string;
}

export interface BuildConfig {
  /** Empty if the build names no server. */
  defaultServerUrl: string;
  /** True in release builds, which block cleartext HTTP. */
  isHttpsRequired: boolean;
}
