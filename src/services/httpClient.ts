import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 12_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // HTML from a Wi-Fi sign-in page must fail the request, not become its data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
  });
}
