import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../storage/settings';
import { createAppThunk } from '../thunks';

interface SettingsState {
    values: Settings;
    isLoaded: boolean;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS, isLoaded: false };

/** When storage cannot be read, the app starts on the defaults. */
export const loadSettings = createAppThunk('settings/load', (_: void, { extra }) => extra.settingsRepository.loadSettings());

/** Applies `changes` at once. When the write fails, they stay applied and `unwrap()` rejects. */
export const updateSettings = createAppThunk('settings/update', (changes: Partial<Settings>, { extra }) =>
    extra.settingsRepository.saveSettings(changes)
);

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(loadSettings.fulfilled, (_state, action) => ({ values: action.payload, isLoaded: true }))
            .addCase(loadSettings.rejected, (state) => {
                state.isLoaded = true;
            })
            .addCase(updateSettings.pending, (state, action) => {
                Object.assign(state.values, action.meta.arg);
            });
    },
    selectors: {
        selectSettings: (state) => state.values,
        selectAreSettingsLoaded: (state) => state.isLoaded,
    },
});

export const { selectSettings, selectAreSettingsLoaded } = settingsSlice.selectors;
