import { DownloadStatus } from '../../components/feedback/DownloadStatus';
import { Viewfinder } from '../../components/images/Viewfinder';
import { Card } from '../../components/layout/Card';
import { useEventView } from '../../hooks/use-event-view';
import { useScannerState } from '../../hooks/use-scanner-state';
import { SCAN_MODE_FILLS } from './scan-mode-fills';

/** The viewfinder in the colour of the active mode, below the progress of an unfinished download. */
export function ScanTarget() {
  const mode = useScannerState('mode');
  const isDownloaded = useEventView(view => view.getCacheMetadata().isComplete);
  return (
    <>
      {!isDownloaded && (
        <Card>
          <DownloadStatus />
        </Card>
      )}
      <Viewfinder color={SCAN_MODE_FILLS[mode].background} />
    </>
  );
}
