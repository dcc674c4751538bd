import { useEffect, useState } from 'react';
import { buildImportPreview, type ImportPreview } from '../../domain/exportFile/importPreview';
import type { ImportContent } from '../../domain/exportFile/read';
import { useNetwork } from '../../hooks/useNetwork';
import { useReminders } from '../../hooks/useReminders';
import { runInSlices } from '../../store/runInSlices';

/**
 * Compares `content` with the network, and again when the network changes, unless `isPaused`.
 * Returns `null` until the first comparison is complete.
 */
export function useImportPreview(content: ImportContent, isPaused: boolean): ImportPreview | null {
  const network = useNetwork();
  const reminders = useReminders();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (!isPaused) {
      void runInSlices(buildImportPreview(network, content, reminders)).then(
        result => isCurrent && setPreview(result),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [content, isPaused, network, reminders]);

  return preview;
}
