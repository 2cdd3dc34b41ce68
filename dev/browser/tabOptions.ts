import { type DevOptions, hasDevParameters, parseDevOptions, type SourceId } from '../options/devOptions';

/** The router drops the query string on navigation, so the tab keeps a copy in `sessionStorage`. */
const QUERY_KEY = 'centline-dev-query';

/** A URL with any dev parameter replaces the stored ones, except on a reload, which keeps a choice made in the panel. */
export function loadTabOptions(): DevOptions {
    const urlParameters = new URLSearchParams(window.location.search);
    const urlOptions = parseDevOptions(urlParameters);
    const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    if (navigation.type === 'reload' || !hasDevParameters(urlParameters)) {
        return parseDevOptions(readStoredParameters());
    }
    // A sample that the developer deletes must not return on a reload.
    urlParameters.delete('samples');
    sessionStorage.setItem(QUERY_KEY, urlParameters.toString());
    return urlOptions;
}

export function saveTabSource(sourceId: SourceId): void {
    const parameters = readStoredParameters();
    parameters.set('source', sourceId);
    sessionStorage.setItem(QUERY_KEY, parameters.toString());
}

function readStoredParameters(): URLSearchParams {
    return new URLSearchParams(sessionStorage.getItem(QUERY_KEY) ?? '');
}
