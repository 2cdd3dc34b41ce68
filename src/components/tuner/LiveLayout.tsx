import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clampValue } from '../../analysis/clampValue';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import { SIDE_COLUMN_WIDTH, SPACING } from '../../styles/layout';
import { Card } from '../common/Card';
import { OneColumn } from '../common/OneColumn';
import { TwoColumns } from '../common/TwoColumns';
import { GAUGE_WIDTH } from './gaugeGeometry';
import { TargetTable } from './TargetTable';
import { TunerReadout } from './TunerReadout';

/** The window height at which the gauge has its nominal size. */
const NOMINAL_WINDOW_HEIGHT = 840;
const MINIMUM_GAUGE_SCALE = 0.68;

interface LiveLayoutProps {
    tuningRow: ReactElement;
    graph: ReactElement;
    button: ReactElement;
}

export function MainButtonSlot({ button }: { button: ReactElement }): ReactElement {
    return <View style={styles.button}>{button}</View>;
}

/** The body of the tuner and of Record. */
export function LiveLayout({ tuningRow, graph, button }: LiveLayoutProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const { hasTwoColumns } = useWindowClass();

    if (hasTwoColumns) {
        const sideColumn = (
            <>
                {tuningRow}
                <Card style={styles.readoutCard}>
                    <TunerReadout scale={(SIDE_COLUMN_WIDTH - 2 * SPACING.md) / GAUGE_WIDTH} />
                </Card>
                <TargetTable />
                {button}
            </>
        );
        return <TwoColumns sideColumn={sideColumn}>{graph}</TwoColumns>;
    }

    return (
        <OneColumn footer={<MainButtonSlot button={button} />}>
            {tuningRow}
            <TunerReadout
                scale={clampValue(height / NOMINAL_WINDOW_HEIGHT, MINIMUM_GAUGE_SCALE, (width - 2 * SPACING.lg) / GAUGE_WIDTH)}
            />
            {graph}
        </OneColumn>
    );
}

const styles = StyleSheet.create({
    readoutCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
    button: { alignSelf: 'center', minWidth: 200, paddingTop: SPACING.md },
});
