import { combineSlices, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { dialogsSlice } from './dialogs/dialogsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { createTakeChangeAction, takesSlice } from './takes/takesSlice';
import type { Repositories } from './thunks';

const rootReducer = combineSlices(dialogsSlice, settingsSlice, takesSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Repositories, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(repositories: Repositories): AppStore {
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: repositories } }),
    });
    // The takes slice mirrors the repository, whether a thunk, the recorder or recovery made the change.
    repositories.takeRepository.onChange((change) => store.dispatch(createTakeChangeAction(change)));
    return store;
}
