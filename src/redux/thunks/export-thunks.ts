import { isoOf, type DayRange } from '../../core/calendar';
import { Refusal } from '../../core/errors';
import { csvOf, extractOf, reportOf } from '../../core/export';
import { EXPORT_NAME_PREFIX } from '../../services/share/outbox';
import { selectHistory } from '../selectors';
import type { Thunk } from '../types';

export type ExportFormat = 'csv' | 'pdf';

/** False when the traveller closes the share sheet unused. */
export const exportHistory =
  (range: DayRange, format: ExportFormat): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, { transfer }) => {
    if (!getState().settings.isPro) {
      throw new Refusal(
        'Export is part of the upgrade. Buy or restore it in Settings.',
      );
    }
    const extract = extractOf(selectHistory(getState()), range);
    const title = `${EXPORT_NAME_PREFIX}${isoOf(range.from)}-to-${isoOf(
      range.to,
    )}`;
    return format === 'csv'
      ? transfer.shareText(`${title}.csv`, 'text/csv', csvOf(extract))
      : transfer.sharePdf(reportOf(extract), title);
  };

/** Deletes the files left for the share sheet. Never rejects. */
export const sweepSharedFiles =
  (): Thunk =>
  (_dispatch, _getState, { transfer }) =>
    transfer.removeExports().catch(() => undefined);
