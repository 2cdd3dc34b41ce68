/** Greys that no theme uses, so the panel is never mistaken for a part of the app. */
export const PANEL_COLORS = {
    background: '#18181B',
    control: '#303036',
    text: '#F4F4F5',
    textMuted: '#A8A8B3',
};
