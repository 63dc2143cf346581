export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Reports that the connection changed. It triggers a retry and never decides the online state. */
  onChange(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` before the platform's own handler, which can end the process. */
  onUncaughtError(listener: (error: unknown) => void): Unsubscribe;
}

export type ThemeSetting = 'dark' | 'light' | 'system';

export interface SystemUi {
  hideSplashScreen(): void;
  openAppSettings(): void;
  /** Applies the theme to system dialogs, bars and the keyboard. */
  setTheme(theme: ThemeSetting): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Replaces the Android back button's default action until unsubscribed. */
  onBackPress(listener: () => void): Unsubscribe;
}
