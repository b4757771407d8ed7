import axios from 'axios';
import i18n from '../i18n';
import { recordServerTime } from '../stores/clock';
import { checkReachability } from '../stores/connectivity';
import { expireSession, getToken } from '../stores/session';
import { ApiError, createNetworkError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Its calls resolve to the response body and reject with an ApiError. */
export const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl) {
  client.defaults.baseURL = apiUrl;
}

/** The absolute URL of a path on the backend, for web views and images. */
export function resolveApiUrl(path) {
  return client.getUri({ url: path });
}

export function getAuthorizationHeaders(token = getToken()) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function addHeaders(config) {
  const shouldOverwrite = false;
  config.headers.set(
    { 'Accept-Language': i18n.language, ...getAuthorizationHeaders() },
    shouldOverwrite,
  );
  return config;
}

function isFromCurrentSession({ config }) {
  return (
    config.headers.Authorization === getAuthorizationHeaders().Authorization
  );
}

function handleResponse(response) {
  recordServerTime(response.headers.date);
  // A late answer must not reach the cache of whoever logs in next.
  if (
    response.config.headers.Authorization &&
    !isFromCurrentSession(response)
  ) {
    throw new ApiError({
      status: 401,
      message: `The session ended during the request to ${response.config.url}`,
    });
  }
  return response.data;
}

function handleFailure({ response, message }) {
  if (!response) {
    checkReachability();
    throw createNetworkError(message);
  }
  if (response.status === 401 && isFromCurrentSession(response)) {
    expireSession();
  }
  throw new ApiError({
    status: response.status,
    code: response.data?.code,
    message: response.data?.message ?? message,
    field: response.data?.field,
  });
}

// Synchronous, so that a request carries the token of the moment it was made.
client.interceptors.request.use(addHeaders, null, { synchronous: true });
client.interceptors.response.use(handleResponse, handleFailure);
