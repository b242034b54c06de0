import axios, { AxiosError, isAxiosError } from 'axios';
import Constants from 'expo-constants';
import { z } from 'zod';

import { reasonForStatus, type Failure } from '@/lib/scan/failure';
import type { Outcome } from '@/lib/scan/record';
import { solveReplySchema } from '@/lib/solve/reply';

const TIMEOUT_MS = 30_000;
const DEV_PORT = 8787;

/** Without the build setting: the machine that serves the bundle. */
function serverAddress(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
  return process.env.EXPO_PUBLIC_SOLVE_URL || `http://${hostname}:${DEV_PORT}`;
}

const refusalSchema = z.object({ message: z.string().min(1).max(300) });

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { reason: 'network' };
  if (!error.response?.status) return { reason: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' };
  const { status, data } = error.response;
  return { reason: reasonForStatus(status), message: refusalSchema.safeParse(data).data?.message };
}

/** Never rejects. `onProgress` gets the share of the upload that is done. */
export async function requestSolution(
  image: Blob,
  installId: string,
  onProgress: (share: number) => void,
): Promise<Outcome> {
  const form = new FormData();
  form.append('installId', installId);
  form.append('image', image);
  try {
    const { data } = await axios.post<unknown>('/solve', form, {
      baseURL: serverAddress(),
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    const reply = solveReplySchema.safeParse(data).data;
    if (reply && !('error' in reply)) return { status: 'done', solution: reply };
    return { status: 'failed', failure: { reason: reply?.error ?? 'malformed' } };
  } catch (error) {
    return { status: 'failed', failure: failureOf(error) };
  }
}
