import { createAsyncThunk } from '@reduxjs/toolkit';
import type { SettingsRepository } from '../storage/settingsRepository';
import type { TakeRepository } from '../storage/takeRepository';

export interface Repositories {
    takeRepository: TakeRepository;
    settingsRepository: SettingsRepository;
}

export const createAppThunk = createAsyncThunk.withTypes<{ extra: Repositories }>();
