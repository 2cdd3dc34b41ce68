import { createSlice, current, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Take } from '../../storage/take';
import type { TakeChange } from '../../storage/takeIndex';
import { loadTakes } from './takeThunks';

interface TakesState {
    status: 'LOADING' | 'READY' | 'FAILED';
    /** Newest first. */
    takes: Take[];
}

const initialState: TakesState = { status: 'LOADING', takes: [] };

/** ISO 8601 times in UTC sort as plain strings. */
function compareNewestFirst(first: Take, second: Take): number {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt > second.createdAt ? -1 : 1;
}

/** Scanning the draft itself would create a proxy for every take. */
function getPlainTakes(draft: TakesState): Take[] {
    return current(draft).takes;
}

export const takesSlice = createSlice({
    name: 'takes',
    initialState,
    reducers: {
        setTakes: (_state, { payload: takes }: PayloadAction<Take[]>) => ({
            status: 'READY' as const,
            takes: takes.slice().sort(compareNewestFirst),
        }),
        storeTake: (state, { payload: take }: PayloadAction<Take>) => {
            const takes = getPlainTakes(state);
            const takeIndex = takes.findIndex(({ id }) => id === take.id);
            if (takeIndex === -1) {
                state.takes = [take, ...takes].sort(compareNewestFirst);
            } else {
                state.takes[takeIndex] = take;
            }
        },
        removeTake: (state, { payload: takeId }: PayloadAction<string>) => {
            state.takes = getPlainTakes(state).filter(({ id }) => id !== takeId);
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(loadTakes.pending, (state) => {
                if (state.status === 'FAILED') state.status = 'LOADING';
            })
            .addCase(loadTakes.rejected, (state) => {
                if (state.status === 'LOADING') state.status = 'FAILED';
            });
    },
    selectors: {
        selectTakes: (state) => state.takes,
        selectTakeById: (state, takeId: string) => state.takes.find(({ id }) => id === takeId),
        selectTakesStatus: (state) => state.status,
    },
});

export const { selectTakes, selectTakeById, selectTakesStatus } = takesSlice.selectors;

export function createTakeChangeAction(change: TakeChange): UnknownAction {
    switch (change.type) {
        case 'LOADED':
            return takesSlice.actions.setTakes(change.takes);
        case 'STORED':
            return takesSlice.actions.storeTake(change.take);
        case 'REMOVED':
            return takesSlice.actions.removeTake(change.takeId);
    }
}
