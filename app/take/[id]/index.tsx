import type { ReactElement } from 'react';
import { AnalysisScreen } from '../../../src/components/analysis/AnalysisScreen';
import { TakeLoader } from '../../../src/components/analysis/TakeLoader';

export default function AnalysisRoute(): ReactElement {
    return <TakeLoader title="Analysis" screen={AnalysisScreen} />;
}
