/** Self-contained formats only: a playlist or a concat script could name any file or address. */
const ALLOWED_DEMUXERS = [
  ...['aac', 'ac3', 'aiff', 'amr', 'ape', 'au', 'caf', 'flac', 'mp3', 'w64', 'wav', 'wv'],
  ...['asf', 'avi', 'flv', 'matroska', 'mov', 'mpeg', 'mpegts', 'mpegvideo', 'ogg'],
];

/** Returns the arguments with which ffmpeg and ffprobe open a user's file, ending in `-i PATH`. */
export function getFfmpegInputArguments(inputPath: string): string[] {
  return [
    ...['-loglevel', 'error'],
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', ALLOWED_DEMUXERS.join(',')],
    ...['-i', inputPath],
  ];
}
