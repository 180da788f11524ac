import type { ScanUsage } from '@/lib/domain/nutrition/scans';
import type { operations } from '@/types/api.generated';
import { type Api, readBody } from './client';
import { NetworkError } from './errors';

const SCAN_PATH = '/scans';
const SCAN_TIMEOUT_MS = 60_000;

export type ScanResult = operations['scanMeal']['responses'][200]['content']['application/json'];

interface ScanRequest {
  photo: Blob;
  timeZone: string;
  /** A retry with the same id and photo counts once. */
  requestId: string;
}

export function fetchScanUsage(api: Api, timeZone: string): Promise<ScanUsage> {
  return readBody(api.GET('/scans/usage', { params: { query: { timeZone } } }));
}

export async function scanMeal(api: Api, request: ScanRequest): Promise<ScanResult> {
  const body = new FormData();
  body.append('timeZone', request.timeZone);
  body.append('requestId', request.requestId);
  body.append('photo', request.photo);
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
  try {
    const init = { method: 'POST', body, signal: controller.signal };
    const response = await api.sendRequest(SCAN_PATH, init);
    return await response.json().catch((cause: unknown) => {
      throw new NetworkError(SCAN_PATH, cause);
    });
  } finally {
    clearTimeout(timeout);
  }
}
