import { useCallback, useState } from 'react';
import { useBackButton } from '../../hooks/use-back-button';
import { usePermission } from '../../hooks/use-event-view';

/** The multi-select state of a list. It holds code hashes, so it survives a change of query. */
export function useTicketSelection() {
  const canSelect = usePermission('runBulkAction');
  const [codeHashes, setCodeHashes] = useState<ReadonlySet<string>>(new Set());
  const isSelecting = canSelect && codeHashes.size > 0;

  const clearSelection = useCallback(() => setCodeHashes(new Set()), []);
  useBackButton(isSelecting, clearSelection);

  const toggleTicket = useCallback((codeHash: string) => {
    setCodeHashes(previous => {
      const next = new Set(previous);
      if (!next.delete(codeHash)) {
        next.add(codeHash);
      }
      return next;
    });
  }, []);

  function addTickets(addedCodeHashes: string[]) {
    setCodeHashes(new Set([...codeHashes, ...addedCodeHashes]));
  }

  return {
    canSelect,
    isSelecting,
    codeHashes,
    toggleTicket,
    addTickets,
    clearSelection,
  };
}
