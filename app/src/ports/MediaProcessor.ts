/** Each method resolves with the URI of a temporary JPEG file that has no EXIF metadata. */
export interface MediaProcessor {
    /** Scales the longer edge down to at most `maxEdgePx`. */
    convertImage(sourceUri: string, maxEdgePx: number): Promise<string>;
    extractVideoFrame(sourceUri: string, maxEdgePx: number): Promise<string>;
}
