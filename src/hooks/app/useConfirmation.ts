import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** A question before a destructive action. */
export interface Confirmation {
    title: string;
    message: string;
    actionLabel: string;
    onConfirm: () => void;
}

export type RequestConfirmation = (confirmation: Confirmation) => void;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
    return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
