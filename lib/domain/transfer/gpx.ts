import type { HeartRateSeries, Route, Session } from '@/types/records';
import { toInstant } from '../common/dates';
import type { RoutePoint } from '../roadwork/pointFilter';
import { decodeRoute } from '../roadwork/routeRecord';

const ACTIVITY_TYPES = { run: 'running', walk: 'walking', ride: 'cycling' };
const COORDINATE_DECIMALS = 7;
const MINUTE_MS = 60_000;
// XML 1.0 cannot represent these characters, even as references.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface RecordedRoute {
  session: Session;
  route: Route;
  series: HeartRateSeries | null;
}

/** Formats GPX 1.1, with heart rate in Garmin's TrackPointExtension. */
export function formatGpx({ session, route, series }: RecordedRoute, name: string): string {
  const startMs = Date.parse(session.startAt);
  const formatInstant = createInstantFormatter();

  function formatPoint({ lat, lon, offsetSec }: RoutePoint): string {
    const bpm = series?.bpmBySecond[Math.floor(offsetSec)];
    const position = `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
    const extensions = bpm
      ? `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`
      : '';
    return `<trkpt ${position}><time>${formatInstant(startMs + Math.round(offsetSec * 1000))}</time>${extensions}</trkpt>`;
  }

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Roundbook" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    `<metadata><time>${toInstant(startMs)}</time></metadata>`,
    '<trk>',
    `<name>${escapeXml(name)}</name>`,
    `<desc>${escapeXml(session.notes)}</desc>`,
    `<type>${ACTIVITY_TYPES[session.mode ?? 'run']}</type>`,
    ...decodeRoute(route).map(
      (points) => `<trkseg>\n${points.map(formatPoint).join('\n')}\n</trkseg>`,
    ),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Returns an equivalent of toInstant that formats a Date only when the minute changes. */
function createInstantFormatter(): (instantMs: number) => string {
  let cachedMinuteMs = NaN;
  let minutePrefix = '';
  return (instantMs) => {
    const minuteMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
    if (minuteMs !== cachedMinuteMs) {
      cachedMinuteMs = minuteMs;
      minutePrefix = toInstant(minuteMs).replace('00.000Z', '');
    }
    const digits = String(instantMs - minuteMs).padStart(5, '0');
    return `${minutePrefix}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  };
}

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
