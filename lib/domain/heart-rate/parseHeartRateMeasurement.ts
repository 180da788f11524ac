import { isInRange, type Range } from '../common/numbers';

export interface HeartRateMeasurement {
  bpm: number;
  rrIntervalsMs: number[];
}

/** The range that the server accepts. */
const BPM_RANGE: Range = { min: 1, max: 300 };

const UINT16_BPM_FLAG = 0x01;
const CONTACT_MASK = 0x06;
const NO_CONTACT = 0x04;
const ENERGY_FLAG = 0x08;
const RR_FLAG = 0x10;
const RR_UNIT_MS = 1000 / 1024;

/** Decodes characteristic 0x2A37. Returns null for a truncated packet, lost contact or a bpm outside BPM_RANGE. */
export function parseHeartRateMeasurement(packet: Uint8Array): HeartRateMeasurement | null {
  const flags = packet[0] ?? 0;
  const bpmByteCount = flags & UINT16_BPM_FLAG ? 2 : 1;
  const rrOffset = 1 + bpmByteCount + (flags & ENERGY_FLAG ? 2 : 0);
  const rrCount = flags & RR_FLAG ? (packet.length - rrOffset) / 2 : 0;
  const isTruncated = packet.length < rrOffset || !Number.isInteger(rrCount);
  if (isTruncated || (flags & CONTACT_MASK) === NO_CONTACT) return null;

  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const bpm = bpmByteCount === 2 ? view.getUint16(1, true) : view.getUint8(1);
  if (!isInRange(bpm, BPM_RANGE)) return null;
  const rrIntervalsMs = Array.from(
    { length: rrCount },
    (_, index) => view.getUint16(rrOffset + index * 2, true) * RR_UNIT_MS,
  );
  return { bpm, rrIntervalsMs };
}
