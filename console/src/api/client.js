import axios from 'axios';
import i18n from '../i18n/index.js';
import { recordServerTime } from '../stores/clock.js';
import { expireSession, useSession } from '../stores/session.js';
import { ApiError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 30_000;

/** Its calls resolve to the response body and reject with an ApiError. */
export const client = axios.create({
  baseURL: '/console/api',
  timeout: REQUEST_TIMEOUT_MS,
});

function addHeaders(config) {
  const { token } = useSession.getState();
  config.headers.set({
    'Accept-Language': i18n.language,
    Authorization: token && `Bearer ${token}`,
  });
  return config;
}

function handleResponse({ headers, data }) {
  recordServerTime(headers.date);
  return data;
}

function handleFailure({ response, message }) {
  if (!response) {
    throw new ApiError({ code: 'NETWORK_ERROR', message });
  }
  if (response.status === 401) {
    expireSession();
  }
  // A proxy's error page has no code.
  throw new ApiError(
    response.data?.code ? response.data : { code: 'SERVER_ERROR', message },
  );
}

client.interceptors.request.use(addHeaders);
client.interceptors.response.use(handleResponse, handleFailure);
