import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/use-services';

/** Returns a function that explains why this build cannot use serverUrl, if it cannot. */
export function useServerUrlError() {
  const { t } = useTranslation();
  const { buildConfig } = useAdapters();
  return (serverUrl: string): string | undefined =>
    buildConfig.isHttpsRequired && !serverUrl.startsWith('https://')
      ? t('signIn.httpsRequired')
      : undefined;
}
