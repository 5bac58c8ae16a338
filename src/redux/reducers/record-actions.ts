import { createAction } from '@reduxjs/toolkit';
import type { TravelRecord } from '../../services/database';

/** The database was read whole: at launch, and after a restore or an erase. */
export const recordLoaded = createAction<TravelRecord>('record/loaded');

/** "Delete all data" has run. */
export const recordErased = createAction('record/erased');
