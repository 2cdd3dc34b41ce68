import { createSlice } from '@reduxjs/toolkit';

export const dialogsSlice = createSlice({
    name: 'dialogs',
    initialState: { openCount: 0 },
    reducers: {
        registerDialog: (state) => ({ openCount: state.openCount + 1 }),
        unregisterDialog: (state) => ({ openCount: state.openCount - 1 }),
    },
    selectors: { selectIsDialogOpen: (state) => state.openCount > 0 },
});

export const { registerDialog, unregisterDialog } = dialogsSlice.actions;
export const { selectIsDialogOpen } = dialogsSlice.selectors;
