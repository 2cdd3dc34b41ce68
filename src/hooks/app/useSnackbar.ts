import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type ShowSnackbar = (message: string) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
    return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}
