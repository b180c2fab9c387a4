/** Sends crash reports that are built from an allow-list, so no journal content can be in one. */
import { type ErrorEvent, type Exception, init, type StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

import type { AppConfig } from '../ports/AppConfig';

const BUNDLE_NAME_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const ERROR_CLASS_PATTERN = /^[A-Za-z]*Error$/;

/**
 * Keeps the position in the bundle, from which the source map recovers the names. The stack
 * parser also reads the lines of a multi-line message, so any text in a frame may be user text.
 */
function copyFramePosition({ filename = '', lineno, colno, in_app }: StackFrame): StackFrame[] {
    return BUNDLE_NAME_PATTERN.test(filename) ? [{ filename, lineno, colno, in_app }] : [];
}

/** Omits the message, which may quote a spot, a note or a tile address. */
function copyException({ type = '', mechanism, stacktrace }: Exception): Exception {
    return {
        type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: stacktrace?.frames?.flatMap(copyFramePosition) },
    };
}

function buildAllowedEvent(event: ErrorEvent): ErrorEvent {
    const { type, event_id, timestamp, level, platform, release, environment, debug_meta } = event;
    return {
        type,
        event_id,
        timestamp,
        level,
        platform,
        release,
        environment,
        debug_meta,
        contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
        exception: { values: event.exception?.values?.map(copyException) },
    };
}

export function startCrashReports({
    sentryDsn,
    version,
}: Pick<AppConfig, 'sentryDsn' | 'version'>): void {
    if (!sentryDsn) {
        return;
    }
    init({
        dsn: sentryDsn,
        release: `fernmark@${version}`,
        // The native SDK bypasses `beforeSend`, records tile requests and stores unsent events.
        enableNative: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        sendDefaultPii: false,
        beforeSend: buildAllowedEvent,
    });
}
