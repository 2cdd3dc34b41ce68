/** The gauge is laid out in these units, then scaled to its screen. */
export const GAUGE_WIDTH = 358;
export const GAUGE_HEIGHT = 170;
export const DIAL_HEIGHT = 118;
export const DIAL_RADIUS = 222;
export const PIVOT_X = GAUGE_WIDTH / 2;
export const PIVOT_Y = DIAL_RADIUS + 28;

export const FULL_SCALE_CENTS = 50;
export const RADIANS_PER_CENT = 0.016;

export function getDialPoint(cents: number, radius: number): { x: number; y: number } {
    const angle = cents * RADIANS_PER_CENT;
    return { x: PIVOT_X + radius * Math.sin(angle), y: PIVOT_Y - radius * Math.cos(angle) };
}

function formatDialPoint(cents: number, radius: number): string {
    const { x, y } = getDialPoint(cents, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export const TICK_SPACING_CENTS = 2;
const MAJOR_TICK_SPACING_CENTS = 10;

export const DIAL_TICKS = Array.from({ length: (2 * FULL_SCALE_CENTS) / TICK_SPACING_CENTS + 1 }, (_, index) => {
    const cents = index * TICK_SPACING_CENTS - FULL_SCALE_CENTS;
    const isMajor = cents % MAJOR_TICK_SPACING_CENTS === 0;
    const [outerRadius, innerRadius] = isMajor ? [DIAL_RADIUS, DIAL_RADIUS - 24] : [DIAL_RADIUS - 6, DIAL_RADIUS - 18];
    return { cents, isMajor, path: `M${formatDialPoint(cents, outerRadius)}L${formatDialPoint(cents, innerRadius)}` };
});

/** Returns the ring sector behind the ticks that count as pure. */
export function buildPureZonePath(toleranceCents: number): string {
    const outerRadius = DIAL_RADIUS + 4;
    const innerRadius = DIAL_RADIUS - 28;
    return [
        `M${formatDialPoint(-toleranceCents, outerRadius)}`,
        `A${outerRadius} ${outerRadius} 0 0 1 ${formatDialPoint(toleranceCents, outerRadius)}`,
        `L${formatDialPoint(toleranceCents, innerRadius)}`,
        `A${innerRadius} ${innerRadius} 0 0 0 ${formatDialPoint(-toleranceCents, innerRadius)}Z`,
    ].join('');
}
