import type { HeartRateSeries, Route, Session } from '@/types/records';
import { toInstant } from '../common/dates';
import type { RoutePoint } from '../roadwork/pointFilter';
import { decodeRoute } from '../roadwork/routeRecord';

const ACTIVITY_TYPES = { run: 'running', walk: 'walking', ride: 'cycling' };
const COORDINATE_DECIMALS = 7;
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

  function formatPoint({ lat, lon, offsetSec }: RoutePoint): string {
    const bpm = series?.bpmBySecond[Math.floor(offsetSec)];
    const position = `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
    const extensions = bpm
      ? `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`
      : '';
    return `<trkpt ${position}><time>${toInstant(startMs + offsetSec * 1000)}</time>${extensions}</trkpt>`;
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

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
