import axios, { type AxiosInstance } from 'axios';

import type { ScanApi, ScanUpload } from '@/types/services';

import { parseScanEvent, parseUploadResponse } from './scanResponse';

const DELETE_TIMEOUT_MS = 15_000;

export function createScanApi(
  baseUrl: string,
  httpClient: AxiosInstance = axios.create(),
): ScanApi {
  const scansUrl = `${baseUrl.replace(/\/$/, '')}/v1/scans`;

  return {
    async uploadScan(upload, signal) {
      try {
        const response = await httpClient.post<unknown>(scansUrl, createFormData(upload), {
          signal,
          validateStatus: null,
        });
        return parseUploadResponse(response, new Date());
      } catch {
        return { failure: { reason: 'network_error' } };
      }
    },

    async deleteScan(scanId) {
      await httpClient.delete(`${scansUrl}/${scanId}`, {
        timeout: DELETE_TIMEOUT_MS,
        // A captive portal answers 200, which must not count as a confirmed deletion.
        validateStatus: (status) => status === 204,
      });
    },

    subscribeToStages(scanId, onStage) {
      const socket = new WebSocket(`${scansUrl.replace(/^http/, 'ws')}/${scanId}/events`);
      socket.onmessage = ({ data }) => {
        const event = parseScanEvent(data);
        if (event) onStage(event.stage);
      };
      return () => socket.close();
    },
  };
}

function createFormData({ image, symptoms, ...fields }: ScanUpload): FormData {
  const formData = new FormData();
  // React Native's FormData takes a file descriptor where the DOM type declares a Blob.
  formData.append('image', image as Blob);
  for (const [name, value] of Object.entries(fields)) formData.append(name, String(value));
  for (const symptom of symptoms) formData.append('symptoms', symptom);
  return formData;
}
