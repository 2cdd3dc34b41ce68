import type { ReactElement } from 'react';
import { TakeLoader } from '../../../src/components/analysis/TakeLoader';
import { HistogramScreen } from '../../../src/components/histogram/HistogramScreen';

export default function HistogramRoute(): ReactElement {
    return <TakeLoader title="Histogram" screen={HistogramScreen} />;
}
