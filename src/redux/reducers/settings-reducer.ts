import { createAction, createReducer } from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type UkAnswers,
} from '../../core/settings';
import { recordLoaded } from './record-actions';

export const settingsChanged =
  createAction<Partial<Settings>>('settings/changed');
export const ukAnswersGiven = createAction<UkAnswers>('ukAnswers/given');

export const settingsReducer = createReducer(DEFAULT_SETTINGS, builder =>
  builder
    .addCase(recordLoaded, (_state, action) => action.payload.settings)
    .addCase(settingsChanged, (state, action) =>
      Object.assign(state, action.payload),
    ),
);

export const ukAnswersReducer = createReducer<UkAnswers>({}, builder =>
  builder
    .addCase(recordLoaded, (_state, action) => action.payload.ukAnswers)
    .addCase(ukAnswersGiven, (state, action) =>
      Object.assign(state, action.payload),
    ),
);
